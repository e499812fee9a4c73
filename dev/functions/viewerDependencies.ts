import {resolve} from 'node:path';
import type {ViewerDependencies} from '../../functions/viewer/viewerModule';
import {AUTH_EMULATOR_PORT, type DevAddresses} from '../addresses';

export function createDevViewerDependencies({host}: DevAddresses): ViewerDependencies {
  return {
    viewer: {
      // This file and its bundle in build/functions are both two levels below the root.
      bundleDirectory: resolve(__dirname, '../../build/functions/viewer'),
      keys: {
        googleMapsApiKey: '',
        googleMapId: '',
        firebaseApiKey: 'demo-api-key',
        firebaseAuthDomain: 'auth.wayvolt.test',
      },
      authOrigins: [`http://${host}:${AUTH_EMULATOR_PORT}`],
      appIdentity: {appleTeamId: 'DEMOTEAM01', androidCertFingerprints: []},
    },
  };
}
