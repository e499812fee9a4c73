import {lazy} from 'react';
import {startViewer} from '../../web/startViewer';

const PreviewMap = lazy(async () => ({
  default: (await import('../preview/map/PreviewMap')).PreviewMap,
}));

void startViewer(keys => ({
  MapView: PreviewMap,
  loadAuthServices: async () =>
    (await import('./createDevAuthServices')).createDevAuthServices(keys),
}));
