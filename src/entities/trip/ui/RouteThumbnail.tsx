import {useMemo, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {computeBounds, type Bounds} from '@/domain/geo/coordinates';
import {fitCamera, projectToView, type MercatorPoint} from '@/domain/geo/mercator';
import {decodePreviewRoute} from '@/domain/track/previewRoute';
import type {StoredMapSnapshot} from '@/shared/services/mapTypes';
import {usePalette} from '@/shared/theme/ThemeScope';

interface RouteThumbnailProps {
  previewRoute: string[];
  /** A square map image to draw the route on. Without it the route is drawn on a plain grid. */
  snapshot?: StoredMapSnapshot;
  size?: number;
}

const VIEW_SIZE = {width: 100, height: 100};
const PADDED_SIZE = {width: 72, height: 72};
const GRID_PATH = [20, 40, 60, 80].map(offset => `M${offset} 0V100M0 ${offset}H100`).join('');

function projectRoute(previewRoute: string[], imageBounds?: Bounds): MercatorPoint[][] {
  const segments = decodePreviewRoute(previewRoute).filter(segment => segment.length > 0);
  const routeBounds = computeBounds(segments.flat());
  if (!routeBounds) {
    return [];
  }
  const camera = imageBounds
    ? fitCamera(imageBounds, VIEW_SIZE)
    : fitCamera(routeBounds, PADDED_SIZE);
  return segments.map(segment => segment.map(point => projectToView(point, camera, VIEW_SIZE)));
}

export function RouteThumbnail({
  previewRoute,
  snapshot,
  size = 84,
}: RouteThumbnailProps): ReactElement {
  const palette = usePalette();
  const {path, start} = useMemo(() => {
    const lines = projectRoute(previewRoute, snapshot?.bounds);
    const commands = lines.map(
      line => `M${line.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`,
    );
    return {path: commands.join(''), start: lines.at(0)?.at(0)};
  }, [previewRoute, snapshot?.bounds]);
  const line = {d: path, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round'} as const;

  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-button bg-mapPark"
      style={{width: size, height: size}}>
      {snapshot && <Image source={{uri: snapshot.uri}} style={StyleSheet.absoluteFill} />}
      <View>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          {!snapshot && <Path d={GRID_PATH} stroke={palette.mapStreet} strokeOpacity={0.6} />}
          {start && (
            <>
              <Path {...line} stroke={palette.card} strokeWidth={7} />
              <Path {...line} stroke={palette.routeLine} strokeWidth={3.5} />
              <Circle
                cx={start.x}
                cy={start.y}
                r={4}
                fill={palette.statusAvailable}
                stroke={palette.card}
                strokeWidth={1.5}
              />
            </>
          )}
        </Svg>
      </View>
    </View>
  );
}
