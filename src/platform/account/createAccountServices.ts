import type {CoreServices} from '@/shared/services/coreServices';
import type {AccountServices} from '@/shared/services/accountServices';

export function createAccountServices(_core: CoreServices): AccountServices {
  return {};
}
