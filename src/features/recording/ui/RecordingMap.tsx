import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import RouteIcon from 'lucide-react-native/icons/route';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  computeBounds,
  RADIANS_PER_DEGREE,
  type Bounds,
  type LatLon,
} from '@/domain/geo/coordinates';
import type {Route} from '@/domain/track/track';
import {IconButton} from '@/shared/ui/IconButton';
import {PANEL_OVERLAP} from '@/shared/ui/map/MapPanelLayout';
import {MapView} from '@/shared/ui/map/MapView';
import {useRecordingLayers} from '../model/useRecordingLayers';

type CameraMode = 'route' | 'position' | 'free';

/** About 300 m: the map shows at least this much around the position. */
const SURROUNDINGS_LAT = 0.0027;
const TOP_BAR_HEIGHT = 72;
const EDGE_PADDING = 32;

function computeFramedBounds(
  mode: CameraMode,
  position: LatLon | null,
  route: Route,
): Bounds | null {
  if (mode === 'free' || !position) {
    return null;
  }
  const {lat, lon} = position;
  const lonSpan = SURROUNDINGS_LAT / Math.cos(lat * RADIANS_PER_DEGREE);
  return computeBounds([
    ...(mode === 'route' ? route.segments.flat() : []),
    {lat: lat - SURROUNDINGS_LAT, lon: lon - lonSpan},
    {lat: lat + SURROUNDINGS_LAT, lon: lon + lonSpan},
  ]);
}

export function RecordingMap({position}: {position: LatLon | null}): ReactElement {
  const insets = useSafeAreaInsets();
  const {route, polylines, markers} = useRecordingLayers(position);
  const [mode, setMode] = useState<CameraMode>('route');
  const hasRoute = route.segments.length > 0;
  const offersRoute = hasRoute && mode === 'position';

  return (
    <View className="flex-1" style={{marginBottom: -PANEL_OVERLAP}}>
      <MapView
        polylines={polylines}
        markers={markers}
        fittedBounds={computeFramedBounds(mode, position, route)}
        fitPadding={{
          top: insets.top + TOP_BAR_HEIGHT,
          bottom: PANEL_OVERLAP + EDGE_PADDING,
          left: EDGE_PADDING,
          right: EDGE_PADDING,
        }}
        onGesture={() => setMode('free')}
      />
      {position && (hasRoute || mode === 'free') && (
        <View className="absolute right-4" style={{bottom: PANEL_OVERLAP + 12}}>
          <IconButton
            isFloating
            icon={offersRoute ? RouteIcon : LocateFixed}
            label={offersRoute ? 'Show the whole route' : 'Follow my position'}
            onPress={() => setMode(offersRoute || !hasRoute ? 'route' : 'position')}
          />
        </View>
      )}
    </View>
  );
}
