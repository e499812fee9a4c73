import {createApiClients} from '@/shared/api/apiClient';
import {createPresignedMediaStore} from '@/shared/api/presignedMediaStore';
import type {AccountServices} from '@/shared/services/accountServices';
import type {CoreServices} from '@/shared/services/coreServices';
import {createFileTransfer} from './fileTransfer';
import {createOAuth} from './oauth';
import {createPasskeys} from './passkeys';

export function createAccountServices(core: CoreServices): AccountServices {
  return {
    mediaStore: createPresignedMediaStore(
      createApiClients(core).api,
      createFileTransfer(core.files),
    ),
    oauth: createOAuth(),
    passkeys: createPasskeys(),
  };
}
