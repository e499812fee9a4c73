import type {ViewerDependencies} from '../../functions/viewer/viewerModule';
import type {DevAddresses} from '../addresses';

export function createDevViewerDependencies(_addresses: DevAddresses): ViewerDependencies {
  return {};
}
