import {GoogleMap} from './map/GoogleMap';
import {startViewer} from './startViewer';

void startViewer(({googleMapsApiKey, googleMapId, firebaseApiKey}) => ({
  MapView: props => <GoogleMap {...props} apiKey={googleMapsApiKey} mapId={googleMapId} />,
  loadAuth: async () => (await import('./account/createAuth')).createAuth(firebaseApiKey),
}));
