import {GoogleMap} from './map/GoogleMap';
import {startViewer} from './startViewer';

void startViewer(keys => ({
  MapView: props => (
    <GoogleMap {...props} apiKey={keys.googleMapsApiKey} mapId={keys.googleMapId} />
  ),
  loadAuthServices: async () =>
    (await import('./account/createAuthServices')).createAuthServices(keys),
}));
