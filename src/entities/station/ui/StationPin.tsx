import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {
  countAvailability,
  describeAvailability,
  type Availability,
} from '@/domain/stations/availability';
import {formatPowerKw, getMaxPowerKw} from '@/domain/stations/connectorGroups';
import type {Connector, Station} from '@/domain/stations/station';
import type {MapMarker} from '@/shared/services/mapTypes';
import {applyOpacity, type ColorScheme, type ColorToken} from '@/shared/theme/palettes';
import {usePalette} from '@/shared/theme/ThemeScope';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {getStatusColor} from './AvailabilityBadge';

interface StationPinProps {
  countText: string;
  powerText: string | null;
  color: ColorToken;
}

// A marker is drawn to a bitmap of its own size, so the padding leaves room for the shadow.
const PIN_SHADOW = {boxShadow: '0px 1px 4px rgba(10, 17, 22, 0.3)'};

function StationPin({countText, powerText, color}: StationPinProps): ReactElement {
  const palette = usePalette();
  return (
    <View className="items-center px-1 pt-1.5">
      <View
        className="flex-row items-center rounded-full border border-foregroundMuted/40 bg-card p-0.5"
        style={PIN_SHADOW}>
        <View
          className="min-h-[26px] flex-row items-center gap-0.5 rounded-full pl-1.5 pr-2"
          style={{backgroundColor: palette[color]}}>
          <Icon as={Zap} size={11} color="card" isFilled />
          <Text variant="smallBold" color="card" allowFontScaling={false}>
            {countText}
          </Text>
        </View>
        {powerText && (
          <Text variant="smallBold" allowFontScaling={false} className="pl-1 pr-1.5">
            {powerText}
            <Text variant="small" color="foregroundMuted" allowFontScaling={false}>
              {'\u2009kW'}
            </Text>
          </Text>
        )}
      </View>
      <Svg width={12} height={7} style={{marginTop: -1}}>
        <Path
          d="M0 0l6 6.5L12 0"
          fill={palette.card}
          stroke={applyOpacity(palette.foregroundMuted, 0.4)}
        />
      </Svg>
    </View>
  );
}

function formatPinCount(
  {availableCount, totalCount, status}: Availability,
  isStale: boolean,
): string {
  if (isStale || status === 'unknown') {
    return `?/${totalCount}`;
  }
  return status === 'offline' ? 'Out' : `${availableCount}/${totalCount}`;
}

interface StationMarkerOptions {
  /** The connectors that the pin counts. */
  connectors: readonly Connector[];
  isStale: boolean;
  scheme: ColorScheme;
  onPress?: () => void;
}

export function buildStationMarker(
  {id, name, lat, lon}: Station,
  {connectors, isStale, scheme, onPress}: StationMarkerOptions,
): MapMarker {
  const availability = countAvailability(connectors);
  const powerKw = getMaxPowerKw(connectors);
  const props: StationPinProps = {
    countText: formatPinCount(availability, isStale),
    powerText: powerKw === null ? null : formatPowerKw(powerKw),
    color: getStatusColor(availability.status, isStale),
  };
  const powerLabel = props.powerText ? `, ${props.powerText} kW` : '';
  return {
    id,
    lat,
    lon,
    label: `Pin: ${name}, ${describeAvailability(availability, isStale)}${powerLabel}`,
    content: <StationPin {...props} />,
    contentKey: [scheme, ...Object.values(props)].join(),
    anchor: 'bottom',
    zIndex: 2,
    onPress,
  };
}
