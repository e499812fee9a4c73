import {onAuthStateChanged} from 'firebase/auth';
import {useStore} from 'zustand';
import {createStore} from 'zustand/vanilla';
import {defineSingleton} from '@/shared/container/appContainer';
import {useAppContainer, useUserId} from '@/shared/container/useAppContainer';

interface AuthState {
  /** False until Firebase has read the keychain. */
  isReady: boolean;
  firebaseUserId: string | null;
}

export const getAuthStore = defineSingleton(({services}) => {
  const store = createStore<AuthState>(() => ({isReady: false, firebaseUserId: null}));
  onAuthStateChanged(services.auth, user =>
    store.setState({isReady: true, firebaseUserId: user?.uid ?? null}),
  );
  return store;
});

/** Returns whether the user's data is open while Firebase no longer has their session. */
export function useIsSessionExpired(): boolean {
  const userId = useUserId();
  const {isReady, firebaseUserId} = useStore(getAuthStore(useAppContainer()));
  return userId !== null && isReady && firebaseUserId !== userId;
}
