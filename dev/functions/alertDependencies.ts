import type {AlertDependencies} from '../../functions/alerts/alertModule';
import type {DevAddresses} from '../addresses';

export function createDevAlertDependencies(_addresses: DevAddresses): AlertDependencies {
  return {};
}
