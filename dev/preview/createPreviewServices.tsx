import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {browserLocalPersistence} from 'firebase/auth';
import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';
import type {PlatformMapProps} from '@/shared/services/mapTypes';
import type {LinearGradientProps} from '@/shared/services/platformComponents';
import type {DevAddresses} from '../addresses';
import {connectToEmulators} from '../connectToEmulators';
import {createDevice} from '../fakes/core/deviceState';
import {fakeComponents} from '../fakes/core/fakeComponents';
import {createFakeServices, type FakeServices} from '../fakes/createFakeServices';
import {GoogleMap} from '../../web/map/GoogleMap';
import {createBrowserAccountServices} from './account/createBrowserAccountServices';
import {PreviewMap} from './map/PreviewMap';
import {createBrowserPhotoServices} from './photo/createBrowserPhotoServices';
import type {PreviewOptions} from './previewOptions';
import {createBrowserRecordingServices} from './recording/createBrowserRecordingServices';
import {createBrowserVideoServices} from './video/createBrowserVideoServices';

/** Defined by the Vite configuration. */
declare const DEV_ADDRESSES: DevAddresses;

function ConfiguredGoogleMap(props: PlatformMapProps): ReactElement {
  const {GOOGLE_MAPS_WEB_API_KEY: apiKey, GOOGLE_MAPS_WEB_MAP_ID: mapId} = import.meta.env;
  return <GoogleMap {...props} apiKey={apiKey} mapId={mapId} />;
}

const BrowserMap = import.meta.env.GOOGLE_MAPS_WEB_API_KEY ? ConfiguredGoogleMap : PreviewMap;

function CssGradient({colors, style, children}: LinearGradientProps): ReactElement {
  const gradient = {backgroundImage: `linear-gradient(${colors.join(', ')})`} as ViewStyle;
  return <View style={[style, gradient]}>{children}</View>;
}

export async function createPreviewServices(options: PreviewOptions): Promise<FakeServices> {
  // The backend is on loopback, so the simulated phone starts online even when the computer is not.
  const device = createDevice(options.device);
  window.addEventListener('online', () => device.setState({isOnline: true}));
  window.addEventListener('offline', () => device.setState({isOnline: false}));

  const fakes = await createFakeServices({
    device,
    addresses: DEV_ADDRESSES,
    components: {
      ...fakeComponents,
      MapView: options.hasFakeMap ? fakeComponents.MapView : BrowserMap,
      LinearGradient: CssGradient,
    },
    backend: connectToEmulators(DEV_ADDRESSES, browserLocalPersistence),
    disk: {
      app: createAsyncStorage('app'),
      files: createAsyncStorage('files'),
      native: createAsyncStorage('native'),
    },
  });
  return {
    ...fakes,
    ...createBrowserAccountServices(fakes),
    ...createBrowserPhotoServices(fakes),
    ...createBrowserRecordingServices(fakes),
    ...createBrowserVideoServices(fakes),
  };
}
