import {NativeModules} from 'react-native';
import {createPhoneServices} from '@/platform/createPhoneServices';
import {keychainPersistence} from '@/platform/firebase';
import type {Services} from '@/shared/services/services';
import {getDevAddresses} from '../addresses';
import {connectToEmulators} from '../connectToEmulators';
import {createFakeMediaStore} from '../fakes/account/createFakeMediaStore';
import {createFakePushServices} from '../fakes/push/createFakePushServices';

/** Returns the real phone services on the local backend, which runs on the host of Metro. */
export function createDevPhoneServices(): Services {
  const {scriptURL} = NativeModules.SourceCode.getConstants();
  const addresses = getDevAddresses(/^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost');
  const services = createPhoneServices(connectToEmulators(addresses, keychainPersistence));
  const context = {...services, addresses};
  return {
    ...services,
    ...createFakePushServices(context),
    mediaStore: createFakeMediaStore(context),
  };
}
