import {useEffect} from 'react';
import {discardOrphanedSession} from '@/features/account/model/session';
import {startSync} from '@/features/sync/model/startSync';
import {useAppContainer} from '@/shared/container/useAppContainer';

export function AccountHost(): null {
  const container = useAppContainer();
  useEffect(() => void discardOrphanedSession(container), [container]);
  useEffect(() => startSync(container), [container]);
  return null;
}
