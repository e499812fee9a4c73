import {randomUUID} from 'node:crypto';
import axios from 'axios';
import {signInWithEmailAndPassword} from 'firebase/auth';
import type {AppContainer} from '@/shared/container/appContainer';
import {AUTH_EMULATOR_PORT} from '../../dev/addresses';

export interface Login {
  email: string;
  password: string;
}

/** Creates an Auth user with a unique address. Its profile appears with its first sync. */
export async function createLogin(displayName = 'Robin Tester') {
  const login = {email: `${randomUUID()}@example.com`, password: 'correct horse battery'};
  const {data} = await axios.post(
    `http://127.0.0.1:${AUTH_EMULATOR_PORT}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=demo-api-key`,
    {...login, displayName, returnSecureToken: true},
  );
  return {...login, userId: data.localId as string, idToken: data.idToken as string};
}

/** Signs in without the UI, taking the guest's records along. For `renderApp({prepare})`. */
export async function signInContainer(container: AppContainer, {email, password}: Login) {
  const {user} = await signInWithEmailAndPassword(container.services.auth, email, password);
  await container.database.switchPartition(user.uid, {movesAllRecords: true});
  return user.uid;
}
