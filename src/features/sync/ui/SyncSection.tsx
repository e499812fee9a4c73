import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatPendingCounts} from '@/entities/account/model/pendingChanges';
import {useSetting} from '@/entities/settings/model/settingsStore';
import {useSaveSettings} from '@/entities/settings/model/useSaveSettings';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';
import {Section} from '@/shared/ui/Section';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {Text} from '@/shared/ui/Text';
import {useSyncStatus} from '../model/useSyncStatus';

const PHASES = {
  synced: {
    icon: CloudCheck,
    color: 'statusAvailable',
    title: 'Everything is synced',
    message: 'Your journal is safe in your account.',
  },
  syncing: {
    icon: CloudUpload,
    color: 'primaryAction',
    title: 'Syncing…',
    message: 'You can keep using the app.',
  },
  pending: {
    icon: CloudUpload,
    color: 'statusOccupied',
    title: 'Waiting to sync',
    message: 'Photos upload from the phone that added them.',
  },
  waitingForWifi: {
    icon: Wifi,
    color: 'statusOccupied',
    title: 'Waiting for Wi-Fi',
    message: "Photos upload once you're on Wi-Fi.",
  },
  offline: {
    icon: CloudOff,
    color: 'foregroundMuted',
    title: "You're offline",
    message: "Sync continues when you're back online.",
  },
  failed: {
    icon: CloudAlert,
    color: 'destructive',
    title: "Sync didn't finish",
    message: "Nothing is lost, and we'll keep trying.",
  },
  sessionExpired: {
    icon: CloudOff,
    color: 'statusOccupied',
    title: 'Sync is paused',
    message: 'Your sign-in has ended. Your trips are still on this phone.',
  },
} as const;

export function SyncSection(): ReactElement {
  const navigation = useAppNavigation();
  const {phase, syncNow, ...counts} = useSyncStatus();
  const isWifiOnly = useSetting('uploadsPhotosOnWifiOnly');
  const saveSettings = useSaveSettings();
  const {icon, color, title, message} = PHASES[phase];
  const pendingText = formatPendingCounts(counts);

  return (
    <Section title="Sync">
      <Card className="gap-3">
        <View className="flex-row items-center gap-3.5">
          <Icon as={icon} size={26} color={color} />
          <View role="status" className="flex-1">
            <Text variant="rowTitle">{title}</Text>
            <Text variant="caption">
              {pendingText ? `${pendingText} to go. ${message}` : message}
            </Text>
          </View>
          {phase !== 'sessionExpired' && (
            <IconButton
              icon={RefreshCw}
              label="Sync now"
              color="primaryAction"
              isDisabled={phase === 'offline' || phase === 'syncing'}
              onPress={syncNow}
            />
          )}
        </View>
        {phase === 'sessionExpired' && (
          <Button
            label="Sign in again"
            size="small"
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        <View className="h-px bg-divider" />
        <SwitchRow
          title="Upload photos on Wi-Fi only"
          subtitle="Trips and notes still sync on mobile data."
          isOn={isWifiOnly}
          onChange={isOn => saveSettings({uploadsPhotosOnWifiOnly: isOn})}
        />
      </Card>
    </Section>
  );
}
