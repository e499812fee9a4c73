import {randomUUID} from 'node:crypto';
import axios from 'axios';
import {signInWithEmailAndPassword} from 'firebase/auth';
import type {AppContainer} from '@/shared/container/appContainer';
import {AUTH_EMULATOR_PORT} from '../../dev/addresses';

export interface Login {
  email: string;
  password: string;
}

export const TEST_PASSWORD = 'correct horse battery';

async function callAuthEmulator(method: string, body: object) {
  const url = `http://127.0.0.1:${AUTH_EMULATOR_PORT}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=demo-api-key`;
  return (await axios.post(url, {...body, returnSecureToken: true})).data;
}

/** Creates an Auth user with a unique address. Its profile appears with its first sync. */
export async function createLogin(displayName: string | null = 'Robin Tester') {
  const login = {email: `${randomUUID()}@example.com`, password: TEST_PASSWORD};
  await callAuthEmulator('signUp', {...login, displayName: displayName ?? undefined});
  // The emulator sets validSince after the sign-up token's auth_time. When a second starts between
  // the two, that token counts as revoked.
  const {localId, idToken} = await callAuthEmulator('signInWithPassword', login);
  return {...login, userId: localId as string, idToken: idToken as string};
}

/** Signs in without the UI, taking the guest's records along. For `renderApp({prepare})`. */
export async function signInContainer(container: AppContainer, {email, password}: Login) {
  const {user} = await signInWithEmailAndPassword(container.services.auth, email, password);
  await container.database.switchPartition(user.uid, {movesAllRecords: true});
  return user.uid;
}
