import type {AccountDependencies} from '../../functions/accounts/accountModule';
import {createMediaBucket} from '../../functions/media/mediaBucket';
import type {DevAddresses} from '../addresses';
import {createDirectoryObjectStore} from '../server/accounts/directoryObjectStore';

export function createDevAccountDependencies(addresses: DevAddresses): AccountDependencies {
  return {mediaBucket: createMediaBucket(createDirectoryObjectStore(addresses.projectId))};
}
