import {keepPreviousData, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {Trip} from '@/domain/trips/trip';
import {describeApiError} from '@/shared/api/apiClient';
import {useAppContainer} from '@/shared/container/useAppContainer';
import {useConfirm} from '@/shared/ui/sheet/useConfirm';
import {useToast} from '@/shared/ui/Toast';

interface ShareLinkState {
  /** Null until the first copy or share, and after a revocation. */
  url: string | null;
  isBusy: boolean;
  copyLink: () => void;
  shareLink: () => void;
  revokeLink: () => void;
}

type LinkResponse = {url: string | null};

const ERROR_MESSAGES = {
  'trip-not-public': "This trip hasn't synced yet. Try again in a moment.",
  'trip-taken-down': 'We took this trip down after a report. Only you can see it.',
};

export function useShareLink({id, title}: Trip, isSyncPending: boolean): ShareLinkState {
  const {api, services} = useAppContainer();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const confirm = useConfirm();
  const path = `/my/trips/${encodeURIComponent(id)}/link`;
  // A change of visibility ends the link when it syncs, so the link is fetched again then.
  const queryKey = ['share-link', id, isSyncPending];

  const {data} = useQuery({
    queryKey,
    queryFn: async () => (await api.get<LinkResponse>(path)).data,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const {mutate, isPending} = useMutation({
    mutationFn: async (method: 'post' | 'delete') => {
      await queryClient.cancelQueries({queryKey});
      return (await api.request<LinkResponse>({url: path, method})).data;
    },
    onSuccess: response => queryClient.setQueryData(queryKey, response),
    onError: error => showToast({message: describeApiError(error, ERROR_MESSAGES)}),
    gcTime: 0,
  });

  // The server is asked each time, because another phone may have revoked the link.
  function requestLink(onLink: (url: string) => void): void {
    mutate('post', {onSuccess: ({url}) => url && onLink(url)});
  }

  async function revokeLink(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Revoke this link?',
      message:
        'It stops working for everyone who has it. The trip stays in Discover until you change who can see it.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate('delete', {onSuccess: () => showToast({message: 'Link revoked'})});
    }
  }

  return {
    url: data?.url ?? null,
    isBusy: isPending,
    copyLink: () =>
      requestLink(url => {
        services.share.copyText(url);
        showToast({message: 'Link copied'});
      }),
    shareLink: () =>
      requestLink(url => void services.share.open({kind: 'text', title, message: url})),
    revokeLink: () => void revokeLink(),
  };
}
