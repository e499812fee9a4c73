import {StackActions} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useNotificationQueue} from '@/entities/push/model/useNotificationQueue';
import {usePushRegistrationRefresh} from '@/entities/push/model/usePushRegistrationRefresh';
import {NotificationBanner} from '@/entities/push/ui/NotificationBanner';
import {useAlertFallback} from '@/features/alerts/model/useAlertFallback';
import {useServices} from '@/shared/container/useAppContainer';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {parseDeepLink} from '../navigation/parseDeepLink';

export function AlertHost(): ReactElement | null {
  const {publicBaseUrl} = useServices();
  const navigation = useAppNavigation();
  const {current, dismiss, notify} = useNotificationQueue();
  usePushRegistrationRefresh();
  useAlertFallback(notify);

  function openLink(url: string): void {
    dismiss();
    const link = parseDeepLink(url, publicBaseUrl);
    if (link) {
      navigation.dispatch(StackActions.push(link.name, link.params));
    }
  }

  return current ? (
    <NotificationBanner
      payload={current}
      onOpen={() => openLink(current.url)}
      onDismiss={dismiss}
    />
  ) : null;
}
