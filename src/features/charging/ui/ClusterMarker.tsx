import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatCount} from '@/domain/format/measurements';
import type {StationCluster} from '@/domain/stations/clusterStations';
import type {MapMarker} from '@/shared/services/mapTypes';
import {ThemeScope} from '@/shared/theme/ThemeScope';
import {Text} from '@/shared/ui/Text';

function formatClusterCount(count: number): string {
  if (count < 1000) {
    return String(count);
  }
  return count < 9950 ? `${(count / 1000).toFixed(1)}k` : `${Math.round(count / 1000)}k`;
}

// The dark scope's halo is light enough to show on every map style.
function ClusterMarker({text}: {text: string}): ReactElement {
  return (
    <ThemeScope scheme="dark">
      <View className="rounded-full bg-primaryAction/40 p-1">
        <View className="size-10 items-center justify-center rounded-full bg-headerBackground">
          <Text variant="captionBold" allowFontScaling={false}>
            {text}
          </Text>
        </View>
      </View>
    </ThemeScope>
  );
}

export function buildClusterMarker(cluster: StationCluster, onPress: () => void): MapMarker {
  const {id, lat, lon, count} = cluster;
  const text = formatClusterCount(count);
  return {
    id,
    lat,
    lon,
    label: `Group of ${formatCount(count, 'station')}`,
    content: <ClusterMarker text={text} />,
    contentKey: text,
    zIndex: 1,
    onPress,
  };
}
