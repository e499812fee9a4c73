import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {useTripSyncState} from '../model/tripSyncState';

const APPEARANCES = {
  local: {icon: Smartphone, label: 'On this phone', color: 'foregroundMuted'},
  pending: {icon: CloudUpload, label: 'Pending', color: 'statusOccupied'},
  synced: {icon: CloudCheck, label: 'Synced', color: 'foregroundMuted'},
} as const;

export function SyncBadge({tripId}: {tripId: string}): ReactElement {
  const {icon, label, color} = APPEARANCES[useTripSyncState(tripId)];
  return (
    <View className="flex-row items-center gap-1">
      <Icon as={icon} size={14} color={color} />
      <Text variant="small" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
