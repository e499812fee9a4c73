import type {AccountDependencies} from '../../functions/accounts/accountModule';
import type {DevAddresses} from '../addresses';

export function createDevAccountDependencies(_addresses: DevAddresses): AccountDependencies {
  return {};
}
