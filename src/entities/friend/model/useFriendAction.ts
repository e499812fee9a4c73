import {useMutation, useQueryClient} from '@tanstack/react-query';
import type {Profile} from '@/domain/accounts/profile';
import {formatNumber} from '@/domain/format/measurements';
import type {FriendAction} from '@/domain/friends/friendship';
import {MAX_FRIENDS} from '@/domain/limits';
import {describeApiError} from '@/shared/api/apiClient';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useConfirm} from '@/shared/ui/sheet/useConfirm';
import {useToast} from '@/shared/ui/Toast';
import {SOCIAL_QUERY_KEY} from './useFriends';

interface FriendActions {
  /** Resolves with whether the server applied the action. A failure shows a toast. */
  runAction: (action: FriendAction) => Promise<boolean>;
  confirmAndBlock: () => Promise<boolean>;
  isBusy: boolean;
}

const ERROR_MESSAGES = {
  'friend-limit': `You have ${formatNumber(MAX_FRIENDS)} friends, which is the limit.`,
  'other-friend-limit': "This person can't add more friends.",
  'not-found': "This account isn't available.",
};

export function useFriendAction({userId, displayName}: Profile): FriendActions {
  const {api} = useAppContainer();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const confirm = useConfirm();
  const {mutateAsync, isPending} = useMutation({
    mutationFn: (action: FriendAction) =>
      api.post(`/friends/${encodeURIComponent(userId)}/actions`, {action}),
    onSettled: () => queryClient.invalidateQueries({queryKey: [SOCIAL_QUERY_KEY]}),
    gcTime: 0,
  });

  async function runAction(action: FriendAction): Promise<boolean> {
    try {
      await mutateAsync(action);
      return true;
    } catch (error) {
      showToast({message: describeApiError(error, ERROR_MESSAGES)});
      return false;
    }
  }

  async function confirmAndBlock(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: `Block ${displayName}?`,
      message:
        "You won't see each other's trips or requests while signed in, and they won't be told. A public trip can still be seen by anyone who is signed out.",
      confirmLabel: 'Block',
      isDestructive: true,
    });
    return isConfirmed && runAction('block');
  }

  return {runAction, confirmAndBlock, isBusy: isPending};
}
