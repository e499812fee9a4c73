import type {CoreServices} from '@/shared/services/coreServices';
import type {PhotoServices} from '@/shared/services/photoServices';

export function createPhotoServices(_core: CoreServices): PhotoServices {
  return {};
}
