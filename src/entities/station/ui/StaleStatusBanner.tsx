import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {formatAge} from '@/domain/format/dates';
import {Banner} from '@/shared/ui/Banner';
import {useCurrentTime} from '../model/useIsStatusStale';

interface StaleStatusBannerProps {
  /** The `updatedAt` of the stale station. */
  updatedAt: string;
  note?: string;
}

export function StaleStatusBanner({updatedAt, note}: StaleStatusBannerProps): ReactElement {
  const age = formatAge(useCurrentTime() - Date.parse(updatedAt));
  return (
    <Banner
      icon={WifiOff}
      title="Status unavailable offline"
      message={[`Last updated ${age}.`, note].filter(Boolean).join(' ')}
    />
  );
}
