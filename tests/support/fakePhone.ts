import {createAppContainer} from '@/shared/container/appContainer';
import type {PlatformComponents} from '@/shared/services/platformComponents';
import {readDevAddresses, type DevAddresses} from '../../dev/addresses';
import {connectToEmulators} from '../../dev/connectToEmulators';
import {createDevice, type DeviceState} from '../../dev/fakes/core/deviceState';
import {createMemoryStorage} from '../../dev/fakes/core/memoryStorage';
import {createFakeServices, type FakeDisk} from '../../dev/fakes/createFakeServices';

export interface FakePhoneOptions {
  device?: Partial<DeviceState>;
  /** Pass the disk of an earlier phone to simulate a restart. */
  disk?: FakeDisk;
  /** Defaults to the running dev backend. */
  addresses?: Partial<DevAddresses>;
  /** Needed only to render. */
  components?: PlatformComponents;
}

/** Returns the services of a simulated phone, and an app container on them. */
export async function createFakePhone(options: FakePhoneOptions = {}) {
  const disk = options.disk ?? {
    app: createMemoryStorage(),
    files: createMemoryStorage(),
    native: createMemoryStorage(),
  };
  const addresses = {...readDevAddresses(process.env), ...options.addresses};
  const device = createDevice(options.device);
  const services = await createFakeServices({
    device,
    disk,
    addresses,
    backend: connectToEmulators(addresses),
    components: options.components!,
  });
  return {services, device, disk, container: await createAppContainer(services)};
}
