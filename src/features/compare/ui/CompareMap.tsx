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
const FIRST_ROUTE_EXTRA_WIDTH = 3;
/** The letters sit at different points along the routes, so that they rarely cover each other. */
const LETTER_FRACTIONS = [1 / 3, 2 / 3];

function buildLetterMarkers(views: ViewPair): MapMarker[] {
  return views.flatMap((view, index) => {
    const samples = view.route.segments.flat();
    const sample = samples.at(Math.floor(samples.length * LETTER_FRACTIONS[index]));
    const side = SIDES[index];
    return sample
      ? {
          id: side.letter,
          label: `Route ${side.letter}: ${view.title}`,
          lat: sample.lat,
          lon: sample.lon,
          content: <SideBadge side={side} />,
          contentKey: side.letter,
        }
      : [];
  });
}

export function CompareMap({views, focusedIndex}: CompareMapProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const markers = useMemo(() => buildLetterMarkers(views), [views]);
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
