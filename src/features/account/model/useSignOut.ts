import {useMutation} from '@tanstack/react-query';
import {formatPendingCounts, usePendingCounts} from '@/entities/account/model/pendingChanges';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useConfirm} from '@/shared/ui/sheet/useConfirm';
import {useToast} from '@/shared/ui/Toast';
import {signOutUser} from './session';

export function useSignOut(): {requestSignOut: () => Promise<void>; isSigningOut: boolean} {
  const container = useAppContainer();
  const confirm = useConfirm();
  const showToast = useToast();
  const pendingText = formatPendingCounts(usePendingCounts());
  const {mutate, isPending} = useMutation({
    mutationFn: () => signOutUser(container),
    onSuccess: () => showToast({message: "You're signed out."}),
    onError: () => showToast({message: "We couldn't sign you out. Try again."}),
    gcTime: 0,
  });

  async function requestSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: pendingText ? 'Sign out before everything is synced?' : 'Sign out?',
      message: pendingText
        ? `Not in your account yet: ${pendingText}. We keep everything on this phone, and sync it when you sign in here again.`
        : 'Your trips stay in your account, and come back when you sign in. Alerts stop on this phone.',
      confirmLabel: pendingText ? 'Sign out anyway' : 'Yes, sign out',
      isDestructive: Boolean(pendingText),
    });
    if (isConfirmed) {
      mutate();
    }
  }

  return {requestSignOut, isSigningOut: isPending};
}
