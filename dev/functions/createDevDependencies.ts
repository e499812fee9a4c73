import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import type {Dependencies} from '../../functions/dependencies';
import {DEV_PROJECT_ID, type DevAddresses} from '../addresses';
import {createDevAccountDependencies} from './accountDependencies';
import {createDevAlertDependencies} from './alertDependencies';
import {createDevFeedDependencies} from './feedDependencies';
import {createDevViewerDependencies} from './viewerDependencies';

/** The Admin SDK finds the emulators by the variables that the Firebase CLI sets. */
export function createDevDependencies(addresses: DevAddresses): Dependencies {
  const {projectId, apiUrl} = addresses;
  return {
    // The Auth emulator issues every token for its default project.
    auth: getAuth(initializeApp({projectId: DEV_PROJECT_ID}, 'auth')),
    firestore: getFirestore(initializeApp({projectId}, projectId)),
    clock: {getTime: Date.now},
    logger: console,
    publicBaseUrl: apiUrl,
    ...createDevAccountDependencies(addresses),
    ...createDevAlertDependencies(addresses),
    ...createDevFeedDependencies(addresses),
    ...createDevViewerDependencies(addresses),
  };
}
