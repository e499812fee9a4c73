import type {Services} from '@/shared/services/services';
import type {KeyValueStorage} from '@/shared/storage/keyValueStorage';
import type {DevAddresses} from '../addresses';
import type {BackendServices} from '../connectToEmulators';
import {
  createFakeAccountServices,
  type FakeAccountServices,
} from './account/createFakeAccountServices';
import {createFakeDeviceServices, limitStorage} from './core/createFakeDeviceServices';
import type {Device} from './core/deviceState';
import {createFakeFiles, type FakeFiles} from './core/fakeFiles';
import type {FakeContext} from './fakeContext';
import {createFakePhotoServices, type FakePhotoServices} from './photo/createFakePhotoServices';
import {createFakePushServices, type FakePushServices} from './push/createFakePushServices';
import {
  createFakeRecordingServices,
  type FakeRecordingServices,
} from './recording/createFakeRecordingServices';
import {createFakeVideoServices, type FakeVideoServices} from './video/createFakeVideoServices';

/** The app's services, with the controls that tests and the dev panel use. */
export type FakeServices = Services &
  FakeContext & {files: FakeFiles} & FakeAccountServices &
  FakePhotoServices &
  FakePushServices &
  FakeRecordingServices &
  FakeVideoServices;

/** Everything on a simulated phone that survives a restart. */
export type FakeDisk = Record<'app' | 'files' | 'native', KeyValueStorage>;

interface FakeServiceOptions {
  device: Device;
  disk: FakeDisk;
  addresses: DevAddresses;
  backend: BackendServices;
  components: Services['components'];
}

export async function createFakeServices({
  device,
  disk,
  addresses,
  backend,
  components,
}: FakeServiceOptions): Promise<FakeServices> {
  const context = {
    ...backend,
    ...createFakeDeviceServices(device),
    device,
    addresses,
    storage: limitStorage(disk.app, device),
    files: await createFakeFiles(limitStorage(disk.files, device)),
    nativeStorage: disk.native,
  };
  return {
    ...context,
    components,
    ...createFakeAccountServices(context),
    ...createFakePhotoServices(context),
    ...createFakePushServices(context),
    ...createFakeRecordingServices(context),
    ...createFakeVideoServices(context),
  };
}
