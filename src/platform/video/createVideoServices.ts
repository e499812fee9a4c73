import type {CoreServices} from '@/shared/services/coreServices';
import type {VideoServices} from '@/shared/services/videoServices';

export function createVideoServices(_core: CoreServices): VideoServices {
  return {};
}
