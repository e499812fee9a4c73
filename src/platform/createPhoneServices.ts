import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {CoreServices} from '@/shared/services/coreServices';
import type {Services} from '@/shared/services/services';
import {createAccountServices} from './account/createAccountServices';
import {DateTimePicker} from './components/DateTimePicker';
import {GoogleMap} from './components/GoogleMap';
import {ImageViewer} from './components/ImageViewer';
import {LinearGradient} from './components/LinearGradient';
import {getDeviceDetails, haptics, lifecycle, network, setNativeTheme} from './core/device';
import {files} from './core/files';
import {geolocation} from './core/geolocation';
import {links} from './core/links';
import {createPermissions} from './core/permissions';
import {share} from './core/share';
import {createPhotoServices} from './photo/createPhotoServices';
import {createPushServices} from './push/createPushServices';
import {createRecordingServices} from './recording/createRecordingServices';
import {createVideoServices} from './video/createVideoServices';

export function createPhoneServices(
  backend: Pick<CoreServices, 'auth' | 'firestore' | 'publicBaseUrl'>,
): Services {
  const core: CoreServices = {
    ...backend,
    clock: {getTime: Date.now},
    storage: createAsyncStorage('wayvolt'),
    permissions: createPermissions(),
    components: {MapView: GoogleMap, LinearGradient, ImageViewer, DateTimePicker},
    files,
    geolocation,
    getDeviceDetails,
    haptics,
    lifecycle,
    links,
    network,
    setNativeTheme,
    share,
  };
  return {
    ...core,
    ...createAccountServices(core),
    ...createPhotoServices(),
    ...createPushServices(core),
    ...createRecordingServices(),
    ...createVideoServices(core),
  };
}
