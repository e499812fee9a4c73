import {initializeApp} from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  initializeAuth,
  OAuthProvider,
  signInWithCredential,
} from 'firebase/auth';
import type {ViewerKeys} from '@/domain/viewer/viewerPage';
import type {AuthServices} from '../../web/page/ViewerProvider';
import {AUTH_EMULATOR_PORT} from '../addresses';
import {createFakeIdToken} from '../fakes/account/createFakeIdToken';

/** Firebase's popup loads a script from Google even with the emulator, so a prompt replaces it. */
export function createDevAuthServices({firebaseApiKey}: ViewerKeys): AuthServices {
  const auth = initializeAuth(initializeApp({apiKey: firebaseApiKey}), {
    persistence: browserLocalPersistence,
  });
  connectAuthEmulator(auth, `http://${location.hostname}:${AUTH_EMULATOR_PORT}`, {
    disableWarnings: true,
  });
  return {
    auth,
    async signInWithProvider(providerId) {
      const email = prompt(`The address of the simulated ${providerId} account`);
      if (!email) {
        return null;
      }
      const idToken = createFakeIdToken(email);
      return signInWithCredential(auth, new OAuthProvider(providerId).credential({idToken}));
    },
  };
}
