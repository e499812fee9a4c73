import {useMutation} from '@tanstack/react-query';
import {isAxiosError} from 'axios';
import {sendEmailVerification} from 'firebase/auth';
import type {PasskeySummary} from '@/domain/accounts/account';
import {describeApiError} from '@/shared/api/apiClient';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useConfirm} from '@/shared/ui/sheet/useConfirm';
import {useToast} from '@/shared/ui/Toast';
import {addPasskey, removePasskey} from '../api/accountRequests';

interface SecurityActions {
  isAddingPasskey: boolean;
  createPasskey: () => void;
  requestPasskeyRemoval: (passkey: PasskeySummary) => Promise<void>;
  resendVerification: () => void;
}

export function useSecurityActions(reloadAccount: () => Promise<unknown>): SecurityActions {
  const container = useAppContainer();
  const confirm = useConfirm();
  const showToast = useToast();

  const creation = useMutation({
    mutationFn: () => addPasskey(container),
    onSuccess: reloadAccount,
    onError: error =>
      showToast({
        message: isAxiosError(error)
          ? describeApiError(error, {
              'passkey-rejected': "That passkey wasn't accepted. Try again.",
            })
          : "Your phone couldn't create a passkey. It may have one for Wayvolt already.",
      }),
    gcTime: 0,
  });
  const removal = useMutation({
    mutationFn: (passkeyId: string) => removePasskey(container, passkeyId),
    onSuccess: reloadAccount,
    onError: error => showToast({message: describeApiError(error)}),
    gcTime: 0,
  });
  const verification = useMutation({
    mutationFn: () => sendEmailVerification(container.services.auth.currentUser!),
    onSuccess: () => showToast({message: 'We sent you a new link.'}),
    onError: () => showToast({message: "We couldn't send the link. Try again in a few minutes."}),
    gcTime: 0,
  });

  return {
    isAddingPasskey: creation.isPending,
    createPasskey: creation.mutate,
    resendVerification: verification.mutate,
    async requestPasskeyRemoval({id, deviceName}) {
      const isConfirmed = await confirm({
        title: 'Remove this passkey?',
        message: `The passkey added on ${deviceName} will no longer sign you in.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      });
      if (isConfirmed) {
        removal.mutate(id);
      }
    },
  };
}
