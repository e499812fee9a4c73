import {initializeApp} from 'firebase/app';
import {
  browserLocalPersistence,
  browserPopupRedirectResolver,
  GoogleAuthProvider,
  initializeAuth,
  OAuthProvider,
  signInWithPopup,
  type AuthProvider,
} from 'firebase/auth';
import type {ViewerKeys} from '@/domain/viewer/viewerPage';
import type {OAuthProviderId} from '@/shared/services/accountServices';
import type {AuthServices} from '../page/ViewerProvider';

const CANCELLATION_CODES = [
  'auth/popup-closed-by-user',
  'auth/cancelled-popup-request',
  'auth/user-cancelled',
];

function createProvider(providerId: OAuthProviderId): AuthProvider {
  // Firebase asks Apple for the name and the address by default.
  if (providerId === 'apple.com') {
    return new OAuthProvider(providerId);
  }
  const provider = new GoogleAuthProvider();
  provider.addScope('email');
  provider.setCustomParameters({prompt: 'select_account'});
  return provider;
}

export function createAuthServices(keys: ViewerKeys): AuthServices {
  const app = initializeApp({apiKey: keys.firebaseApiKey, authDomain: keys.firebaseAuthDomain});
  const auth = initializeAuth(app, {
    persistence: browserLocalPersistence,
    // Given here, it loads before the click. Safari blocks a popup that waits for it.
    popupRedirectResolver: browserPopupRedirectResolver,
  });
  return {
    auth,
    // A redirect would need third-party storage, which browsers deny to `authDomain`.
    signInWithProvider: providerId =>
      signInWithPopup(auth, createProvider(providerId)).catch(error =>
        CANCELLATION_CODES.includes(error.code) ? null : Promise.reject(error),
      ),
  };
}
