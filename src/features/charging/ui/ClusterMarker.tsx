import {clsx} from 'clsx';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatCount} from '@/domain/format/measurements';
import type {StationCluster} from '@/domain/stations/clusterStations';
import type {MapMarker} from '@/shared/services/mapTypes';
import {ThemeScope} from '@/shared/theme/ThemeScope';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';

function formatClusterCount(count: number): string {
  if (count < 1000) {
    return String(count);
  }
  return count < 9950 ? `${(count / 1000).toFixed(1)}k` : `${Math.round(count / 1000)}k`;
}

// The dark scope's colours are light enough to show on every map style.
function ClusterMarker({text, hasAvailable}: {text: string; hasAvailable: boolean}): ReactElement {
  return (
    <ThemeScope scheme="dark">
      <View
        className={clsx(
          'rounded-full p-1',
          hasAvailable ? 'bg-statusAvailable' : 'bg-foregroundMuted/50',
        )}>
        <View className="size-10 items-center justify-center rounded-full bg-headerBackground">
          {hasAvailable && <Icon as={Zap} size={9} color="statusAvailable" isFilled />}
          <Text
            variant="captionBold"
            allowFontScaling={false}
            className={clsx(hasAvailable && '-mt-0.5')}>
            {text}
          </Text>
        </View>
      </View>
    </ThemeScope>
  );
}

export function buildClusterMarker(
  cluster: StationCluster,
  hasAvailable: boolean,
  onPress: () => void,
): MapMarker {
  const {id, lat, lon, count} = cluster;
  const text = formatClusterCount(count);
  return {
    id,
    lat,
    lon,
    label: `Group of ${formatCount(count, 'station')}${hasAvailable ? ', with a free connector' : ''}`,
    content: <ClusterMarker text={text} hasAvailable={hasAvailable} />,
    contentKey: `${text},${hasAvailable}`,
    zIndex: 1,
    onPress,
  };
}
