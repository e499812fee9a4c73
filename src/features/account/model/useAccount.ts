import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Account} from '@/domain/accounts/account';
import {useIsSessionExpired} from '@/entities/account/model/authStore';
import {useAppContainer, useUserId} from '@/shared/container/useAppContainer';
import {fetchAccount} from '../api/accountRequests';

export function useAccount(): UseQueryResult<Account> {
  const container = useAppContainer();
  const userId = useUserId();
  const isSessionExpired = useIsSessionExpired();
  return useQuery({
    queryKey: ['account', userId],
    queryFn: () => fetchAccount(container),
    enabled: userId !== null && !isSessionExpired,
  });
}
