import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {joinMeasurement, measureProximity} from '@/domain/format/measurements';
import {countAvailability} from '@/domain/stations/availability';
import {describeConnector, getMaxPowerKw} from '@/domain/stations/connectorGroups';
import {CONNECTOR_TYPES, type Connector, type Station} from '@/domain/stations/station';
import {selectConnectors, type StationFilter} from '@/domain/stations/stationFilter';
import {describeLowestPrice} from '@/domain/stations/tariffs';
import {useUnits} from '@/entities/settings/model/settingsStore';
import {Text} from '@/shared/ui/Text';
import {useIsStatusStale} from '../model/useIsStatusStale';
import {AvailabilityBadge} from './AvailabilityBadge';
import {PlugIcon} from './PlugIcon';

interface StationRowProps {
  station: Station;
  distanceM?: number;
  /** Limits the connectors that the row counts and describes. */
  filter?: StationFilter;
  /** Adds the address and the plugs, for a long list. */
  isDetailed?: boolean;
  /** The most lines that the name and the facts may each take. */
  maxLineCount?: number;
  onPress: () => void;
}

function PlugSummary({connectors}: {connectors: Connector[]}): ReactElement {
  return (
    <View className="mt-1 flex-row flex-wrap gap-x-3">
      {CONNECTOR_TYPES.map(type => {
        const ofType = connectors.filter(connector => connector.type === type);
        const powerKw = getMaxPowerKw(ofType);
        return (
          ofType.length > 0 && (
            <View key={type} className="flex-row items-center gap-1">
              <PlugIcon type={type} size={20} />
              <Text variant="captionMedium">{describeConnector({type, powerKw})}</Text>
            </View>
          )
        );
      })}
    </View>
  );
}

export function StationRow({
  station,
  distanceM,
  filter = {},
  isDetailed = false,
  maxLineCount = 2,
  onPress,
}: StationRowProps): ReactElement {
  const units = useUnits();
  const isStale = useIsStatusStale()(station);
  const connectors = selectConnectors(station, filter);
  const facts = [
    distanceM === undefined ? null : joinMeasurement(measureProximity(distanceM, units)),
    describeLowestPrice(connectors),
    station.operatorName,
  ];
  return (
    <Pressable role="button" onPress={() => onPress()} className="py-2.5 active:opacity-70">
      <View className="flex-row items-center gap-3">
        <Text variant="rowTitle" numberOfLines={maxLineCount} className="flex-1">
          {station.name}
        </Text>
        <AvailabilityBadge availability={countAvailability(connectors)} isStale={isStale} />
      </View>
      {isDetailed && (
        <Text variant="caption" numberOfLines={1}>
          {station.address}
        </Text>
      )}
      <Text variant="caption" numberOfLines={maxLineCount}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {isDetailed && <PlugSummary connectors={connectors} />}
    </Pressable>
  );
}
