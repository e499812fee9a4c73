import {lazy} from 'react';
import {startViewer} from '../../web/startViewer';
import {AUTH_EMULATOR_PORT} from '../addresses';

const PreviewMap = lazy(async () => ({
  default: (await import('../preview/map/PreviewMap')).PreviewMap,
}));

void startViewer(({firebaseApiKey}) => ({
  MapView: PreviewMap,
  async loadAuth() {
    const [{createAuth}, {connectAuthEmulator}] = await Promise.all([
      import('../../web/account/createAuth'),
      import('firebase/auth'),
    ]);
    const auth = createAuth(firebaseApiKey);
    connectAuthEmulator(auth, `http://${location.hostname}:${AUTH_EMULATOR_PORT}`, {
      disableWarnings: true,
    });
    return auth;
  },
}));
