import {useMemo, type ReactElement} from 'react';
import {computeCircleBounds, getCenter, type AreaCircle} from '@/domain/alerts/areaSubscription';
import {computeBounds, unwrapLongitude, type LatLon} from '@/domain/geo/coordinates';
import type {Padding} from '@/domain/geo/mercator';
import type {MapCircle, MapMarker} from '@/shared/services/mapTypes';
import {usePalette} from '@/shared/theme/ThemeScope';
import {DotMarker} from '@/shared/ui/map/DotMarker';
import {MapView} from '@/shared/ui/map/MapView';

interface AreaMapProps {
  /** The map frames all of them. */
  areas: (AreaCircle & {id: string; name: string})[];
  padding: Padding;
  /** Without it the map ignores touches. */
  onPress?: (position: LatLon) => void;
}

function listCorners(area: AreaCircle): LatLon[] {
  const {south, west, north, east} = computeCircleBounds(area);
  return [
    {lat: south, lon: west},
    {lat: north, lon: east},
  ];
}

export function AreaMap({areas, padding, onPress}: AreaMapProps): ReactElement {
  const color = usePalette().primaryAction;
  const circles = useMemo<MapCircle[]>(
    () =>
      areas.map(area => ({
        id: area.id,
        center: getCenter(area),
        radiusM: area.radiusKm * 1000,
        color,
      })),
    [areas, color],
  );
  const markers = useMemo<MapMarker[]>(
    () =>
      areas.map(area => ({
        ...getCenter(area),
        id: area.id,
        label: `Centre of ${area.name}`,
        content: <DotMarker color="primaryAction" />,
        contentKey: color,
        anchor: 'center',
      })),
    [areas, color],
  );
  return (
    <MapView
      circles={circles}
      markers={markers}
      fittedBounds={computeBounds(areas.flatMap(listCorners))}
      fitPadding={padding}
      isInteractive={Boolean(onPress)}
      onPress={({lat, lon}) => onPress?.({lat, lon: unwrapLongitude(lon, 0)})}
    />
  );
}
