import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactElement} from 'react';
import {useAppContainer, useIsOnline} from '@/shared/container/useAppContainer';
import {Banner} from '@/shared/ui/Banner';
import {getPushRegistration, usePushStatus} from '../model/pushRegistration';
import {usePermissionAction} from '../model/usePermissionAction';

/** Explains why this phone would miss a push, and renders nothing when it would not. */
export function PushStatusBanner(): ReactElement | null {
  const {refresh} = getPushRegistration(useAppContainer());
  const {permission, registration} = usePushStatus();
  const permissionAction = usePermissionAction();
  const isOnline = useIsOnline();

  if (permission === 'requestable' || permission === 'blocked') {
    return <Banner icon={BellOff} title="Notifications are off" action={permissionAction} />;
  }
  if (registration === 'noDistributor') {
    return (
      <Banner
        icon={BellOff}
        title="This phone has no push app"
        message="Install a UnifiedPush app, such as ntfy. Until then, connector alerts reach you only while Wayvolt is open or recording."
      />
    );
  }
  if (registration === 'failed' && isOnline) {
    return (
      <Banner
        icon={BellOff}
        title="We couldn't set up notifications"
        action={{label: 'Retry', onPress: () => void refresh()}}
      />
    );
  }
  return null;
}
