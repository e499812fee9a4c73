import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {formatAge} from '@/domain/format/dates';
import {Banner, type Action} from '@/shared/ui/Banner';
import {useCurrentTime} from '../model/useIsStatusStale';

interface StaleStatusBannerProps {
  /** The `updatedAt` of the stale station. */
  updatedAt: string;
  note?: string;
  action?: Action;
}

export function StaleStatusBanner({updatedAt, note, action}: StaleStatusBannerProps): ReactElement {
  const age = formatAge(useCurrentTime() - Date.parse(updatedAt));
  return (
    <Banner
      icon={WifiOff}
      title="Status unavailable offline"
      message={[`Last updated ${age}.`, note].filter(Boolean).join(' ')}
      action={action}
    />
  );
}
