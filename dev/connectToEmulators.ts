import {initializeApp} from 'firebase/app';
import {connectAuthEmulator, initializeAuth, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator, getFirestore} from 'firebase/firestore';
import {createId} from '@/shared/lib/createId';
import type {CoreServices} from '@/shared/services/coreServices';
import {AUTH_EMULATOR_PORT, FIRESTORE_EMULATOR_PORT, type DevAddresses} from './addresses';

export type BackendServices = Pick<CoreServices, 'auth' | 'firestore' | 'publicBaseUrl'>;

/** Without `persistence` the app gets a unique name, so that one process can hold several. */
export function connectToEmulators(
  {projectId, host, apiUrl}: Pick<DevAddresses, 'projectId' | 'host' | 'apiUrl'>,
  persistence?: Persistence,
): BackendServices {
  const app = initializeApp(
    {projectId, apiKey: 'demo-api-key'},
    persistence ? undefined : createId(),
  );
  const auth = initializeAuth(app, {persistence: persistence ?? []});
  connectAuthEmulator(auth, `http://${host}:${AUTH_EMULATOR_PORT}`, {disableWarnings: true});
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, host, FIRESTORE_EMULATOR_PORT);
  return {auth, firestore, publicBaseUrl: apiUrl};
}
