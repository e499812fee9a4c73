import {initializeApp} from 'firebase/app';
import {browserLocalPersistence, initializeAuth, type Auth} from 'firebase/auth';

export function createAuth(apiKey: string): Auth {
  return initializeAuth(initializeApp({apiKey}), {persistence: browserLocalPersistence});
}
