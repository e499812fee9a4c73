import {useAppContainer} from '@/shared/container/useAppContainer';
import type {Action} from '@/shared/ui/Banner';
import {getPushRegistration, usePushStatus} from './pushRegistration';

/** Returns the step that can turn notifications on: the system prompt, or else the settings. */
export function usePermissionAction(): Action {
  const container = useAppContainer();
  return usePushStatus().permission === 'blocked'
    ? {label: 'Open Settings', onPress: () => void container.services.permissions.openSettings()}
    : {label: 'Allow', onPress: () => void getPushRegistration(container).requestPermission()};
}
