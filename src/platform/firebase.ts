import {initializeApp} from 'firebase/app';
import {getReactNativePersistence, initializeAuth, type Persistence} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {CoreServices} from '@/shared/services/coreServices';
import {requireSetting} from './config';

/** Readable after the first unlock, so that a launch in the background finds the session. */
export const keychainPersistence: Persistence = getReactNativePersistence({
  async getItem(key) {
    const credentials = await getGenericPassword({service: key});
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    await setGenericPassword('firebase-auth', value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async removeItem(key) {
    await resetGenericPassword({service: key});
  },
});

export function createFirebaseServices(): Pick<CoreServices, 'auth' | 'firestore'> {
  const app = initializeApp({
    apiKey: requireSetting('FIREBASE_API_KEY'),
    projectId: requireSetting('FIREBASE_PROJECT_ID'),
  });
  return {
    auth: initializeAuth(app, {persistence: keychainPersistence}),
    firestore: getFirestore(app),
  };
}
