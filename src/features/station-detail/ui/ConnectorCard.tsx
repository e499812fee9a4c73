import {clsx} from 'clsx';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import {useState, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {countAvailability} from '@/domain/stations/availability';
import {describeConnector} from '@/domain/stations/connectorGroups';
import type {Connector, ConnectorStatus} from '@/domain/stations/station';
import {describeTariff} from '@/domain/stations/tariffs';
import {AvailabilityBadge, getStatusColor} from '@/entities/station/ui/AvailabilityBadge';
import {PlugIcon} from '@/entities/station/ui/PlugIcon';
import {CARD_CLASSES} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Text} from '@/shared/ui/Text';

const STATUS_LABELS: Record<ConnectorStatus, string> = {
  available: 'Free',
  occupied: 'Occupied',
  offline: 'Out of order',
  unknown: 'Unknown',
};

interface ConnectorCardProps {
  /** Connectors of one type, power and price. */
  connectors: Connector[];
  /** All of the station's connectors. */
  stationConnectors: Connector[];
  isStale: boolean;
}

function BatteryRow({batteryPct}: {batteryPct: number}): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon as={BatteryCharging} size={18} color="statusOccupied" />
      <Text variant="caption">Car charging</Text>
      <View className="flex-1">
        <ProgressBar
          label="Battery of the charging car"
          fraction={batteryPct / 100}
          color="statusOccupied"
        />
      </View>
      <Text variant="captionBold">{Math.round(batteryPct)}%</Text>
    </View>
  );
}

function ChargePointRows({
  connectors,
  stationConnectors,
  isStale,
}: ConnectorCardProps): ReactElement {
  const evseIds = [...new Set(stationConnectors.map(connector => connector.evseId))];
  return (
    <>
      {connectors.map(connector => {
        const {id, evseId, status} = connector;
        const siblings = stationConnectors.filter(
          other => other.evseId === evseId && other !== connector,
        );
        return (
          <View key={id} className="flex-row gap-3">
            <View className="flex-1">
              <Text variant="captionMedium">Charge point {evseIds.indexOf(evseId) + 1}</Text>
              {siblings.length > 0 && (
                <Text variant="caption">
                  Shared with {siblings.map(describeConnector).join(', ')}
                </Text>
              )}
            </View>
            <Text variant="captionBold" color={getStatusColor(status, isStale)}>
              {isStale ? `Was ${STATUS_LABELS[status].toLowerCase()}` : STATUS_LABELS[status]}
            </Text>
          </View>
        );
      })}
    </>
  );
}

/** Tapping the card lists its charge points one by one. */
export function ConnectorCard(props: ConnectorCardProps): ReactElement {
  const {connectors, isStale} = props;
  const [first] = connectors;
  const [isExpanded, setIsExpanded] = useState(false);
  const chargingConnectors = connectors.filter(
    connector => !isStale && connector.vehicleBatteryPct !== null,
  );
  return (
    <View className={clsx(CARD_CLASSES, 'px-4')}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        accessibilityHint="Lists each charge point"
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3 py-3 active:opacity-70">
        <PlugIcon type={first.type} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="rowTitle">{describeConnector(first)}</Text>
            <AvailabilityBadge availability={countAvailability(connectors)} isStale={isStale} />
          </View>
          <Text variant="caption">{describeTariff(first.tariff)}</Text>
        </View>
      </Pressable>
      {(isExpanded || chargingConnectors.length > 0) && (
        <View className="gap-2.5 border-t border-divider py-3">
          {isExpanded && <ChargePointRows {...props} />}
          {chargingConnectors.map(({id, vehicleBatteryPct}) => (
            <BatteryRow key={id} batteryPct={vehicleBatteryPct!} />
          ))}
        </View>
      )}
    </View>
  );
}
