import {useEffect} from 'react';
import {
  useAppContainer,
  useIsForeground,
  useIsOnline,
  useUserId,
} from '@/shared/container/useAppContainer';
import {getPushRegistration} from './pushRegistration';

/** The permission and the distributor change in other apps, so each return to this one rechecks. */
export function usePushRegistrationRefresh(): void {
  const registration = getPushRegistration(useAppContainer());
  const userId = useUserId();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) {
      void registration.refresh();
    }
  }, [registration, userId, isOnline, isForeground]);
}
