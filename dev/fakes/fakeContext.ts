import type {CoreServices} from '@/shared/services/coreServices';
import type {KeyValueStorage} from '@/shared/storage/keyValueStorage';
import type {DevAddresses} from '../addresses';
import type {Device} from './core/deviceState';

/** What the fakes of one area are built from. */
export interface FakeContext extends Omit<CoreServices, 'components'> {
  device: Device;
  addresses: DevAddresses;
  /** State that native code would keep across a restart. The app never reads it. */
  nativeStorage: KeyValueStorage;
}
