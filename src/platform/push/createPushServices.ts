import type {CoreServices} from '@/shared/services/coreServices';
import type {PushServices} from '@/shared/services/pushServices';

export function createPushServices(_core: CoreServices): PushServices {
  return {};
}
