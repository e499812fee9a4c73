import {useMemo, type ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {computeBounds} from '@/domain/geo/coordinates';
import {buildRoutePolylines} from '@/entities/trip/ui/buildRoutePolylines';
import type {MapMarker} from '@/shared/services/mapTypes';
import {usePalette} from '@/shared/theme/ThemeScope';
import {PANEL_OVERLAP} from '@/shared/ui/map/MapPanelLayout';
import {MapView} from '@/shared/ui/map/MapView';
import {SIDES, type ViewPair} from '../model/sides';
import {SideBadge} from './SideBadge';

interface CompareMapProps {
  views: ViewPair;
  /** The index of the trip to frame; null frames both. */
  focusedIndex: number | null;
}

/** Where the routes share a road, the first shows as a rim around the second. */
const FIRST_ROUTE_EXTRA_WIDTH = 4;

function buildStartMarkers(views: ViewPair): MapMarker[] {
  return views.flatMap((view, index) => {
    const start = view.route.segments.at(0)?.at(0);
    const side = SIDES[index];
    return start
      ? {
          id: side.letter,
          label: `Start of ${view.title}`,
          lat: start.lat,
          lon: start.lon,
          content: <SideBadge side={side} />,
          contentKey: side.letter,
          anchor: index === 0 ? 'bottom' : 'center',
        }
      : [];
  });
}

export function CompareMap({views, focusedIndex}: CompareMapProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const markers = useMemo(() => buildStartMarkers(views), [views]);
  const polylines = useMemo(() => {
    const [firstLines, secondLines] = views.map((view, index) =>
      buildRoutePolylines(view.route, palette, SIDES[index].color).filter(
        line => line.color === palette[SIDES[index].color],
      ),
    );
    return [
      ...firstLines.map(line => ({...line, width: line.width + FIRST_ROUTE_EXTRA_WIDTH})),
      ...secondLines,
    ];
  }, [views, palette]);
  const bounds = useMemo(() => {
    const framedViews = focusedIndex === null ? views : [views[focusedIndex]];
    return computeBounds(framedViews.flatMap(view => view.route.segments.flat()));
  }, [views, focusedIndex]);

  return (
    <MapView
      markers={markers}
      polylines={polylines}
      fittedBounds={bounds}
      fitPadding={{top: insets.top + 64, right: 40, bottom: PANEL_OVERLAP + 24, left: 40}}
    />
  );
}
