import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import type {AlertState, ConnectorAlert} from '@/domain/alerts/connectorAlert';
import {formatAge} from '@/domain/format/dates';
import {CONNECTOR_TYPE_LABELS} from '@/domain/format/labels';
import {useCurrentTime} from '@/entities/station/model/useIsStatusStale';
import {PlugIcon} from '@/entities/station/ui/PlugIcon';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import type {ColorToken} from '@/shared/theme/palettes';
import {Badge} from '@/shared/ui/Badge';
import {CARD_CLASSES} from '@/shared/ui/Card';
import {Text} from '@/shared/ui/Text';
import {CancelAlertButton} from './CancelAlertButton';

const STATE_BADGES: Record<AlertState, {label: string; color: ColorToken}> = {
  active: {label: 'Active', color: 'primaryAction'},
  fired: {label: 'Fired', color: 'statusAvailable'},
  cancelled: {label: 'Cancelled', color: 'statusUnknown'},
};

export function AlertRow({alert}: {alert: ConnectorAlert}): ReactElement {
  const navigation = useAppNavigation();
  const isActive = alert.state === 'active';
  const age = formatAge(useCurrentTime() - (alert.endedAt ?? alert.createdAt));
  return (
    <View className={clsx(CARD_CLASSES, 'flex-row items-center', isActive ? 'pr-1' : 'pr-4')}>
      <Pressable
        role="button"
        onPress={() => navigation.push('StationDetail', {stationId: alert.stationId})}
        className="flex-1 flex-row items-center gap-3 py-3 pl-4 active:opacity-70">
        <PlugIcon type={alert.connectorType} size={40} />
        <View className="flex-1 gap-1">
          <Text variant="rowTitle" numberOfLines={2}>
            {alert.stationName}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Badge {...STATE_BADGES[alert.state]} />
            <Text variant="caption">
              {CONNECTOR_TYPE_LABELS[alert.connectorType]} · {age}
            </Text>
          </View>
        </View>
      </Pressable>
      {isActive && <CancelAlertButton alert={alert} />}
    </View>
  );
}
