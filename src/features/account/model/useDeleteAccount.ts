import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useConfirm, type Confirmation} from '@/shared/ui/sheet/useConfirm';
import {useToast} from '@/shared/ui/Toast';
import {revokeAppleGrant} from '../api/accountRequests';
import {deleteAccount} from './session';

interface AccountDeletion {
  usesApple: boolean;
  deletion: UseMutationResult<void, Error, void>;
}

const MANUAL_REVOCATION_CONFIRMATION: Confirmation = {
  title: "Apple hasn't confirmed",
  message:
    'You can still delete your account. Afterwards, remove Wayvolt under Sign in with Apple at account.apple.com.',
  confirmLabel: 'Delete anyway',
  isDestructive: true,
};

export function useDeleteAccount(): AccountDeletion {
  const container = useAppContainer();
  const confirm = useConfirm();
  const showToast = useToast();
  const providers = container.services.auth.currentUser?.providerData ?? [];
  const usesApple = providers.some(({providerId}) => providerId === 'apple.com');

  /** Apple requires that deletion stays possible when the grant cannot be revoked. */
  async function disconnectApple(): Promise<boolean> {
    const isRevoked = await revokeAppleGrant(container).catch(() => false);
    return isRevoked || confirm(MANUAL_REVOCATION_CONFIRMATION);
  }

  const deletion = useMutation({
    async mutationFn() {
      if (!usesApple || (await disconnectApple())) {
        await deleteAccount(container);
        showToast({message: 'Your account has been deleted.'});
      }
    },
    gcTime: 0,
  });
  return {usesApple, deletion};
}
