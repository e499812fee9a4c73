import EyeOff from 'lucide-react-native/icons/eye-off';
import {Suspense, useMemo, type ReactElement} from 'react';
import type {RouteSample} from '@/domain/track/track';
import type {MomentView, TripView} from '@/domain/trips/tripView';
import {buildRoutePolylines} from '@/entities/trip/ui/buildRoutePolylines';
import {buildTripMarkers} from '@/entities/trip/ui/buildTripMarkers';
import {useMarkerZoom} from '@/entities/trip/ui/useMarkerZoom';
import type {MapMarker} from '@/shared/services/mapTypes';
import {usePalette} from '@/shared/theme/ThemeScope';
import {EmptyState} from '@/shared/ui/EmptyState';
import {DotMarker} from '@/shared/ui/map/DotMarker';
import {MapSurface} from '@/shared/ui/map/MapSurface';
import {useViewer} from '../page/ViewerProvider';

interface TripMapProps {
  view: TripView;
  /** The position under the pointer on a chart. */
  cursor: RouteSample | null;
  onPressMoment: (moment: MomentView) => void;
}

const FIT_PADDING = {top: 48, right: 48, bottom: 56, left: 48};

function buildCursorMarker({lat, lon}: RouteSample): MapMarker {
  return {
    id: 'cursor',
    label: 'Position on the chart',
    lat,
    lon,
    content: <DotMarker color="routeLine" hasHalo />,
    contentKey: 'cursor',
    zIndex: 10,
  };
}

export function TripMap({view, cursor, onPressMoment}: TripMapProps): ReactElement {
  const {MapView} = useViewer();
  const palette = usePalette();
  const {zoom, onViewportChange} = useMarkerZoom();
  const polylines = useMemo(() => buildRoutePolylines(view.route, palette), [view, palette]);
  const markers = useMemo(
    () => buildTripMarkers(view, {zoom, onPressMoment}),
    [view, zoom, onPressMoment],
  );

  if (!view.bounds) {
    return (
      <div className="flex h-full flex-col bg-cardMuted">
        <EmptyState icon={EyeOff} title="No route to show" message="This route is kept private." />
      </div>
    );
  }
  return (
    <Suspense>
      <MapSurface
        implementation={MapView}
        fittedBounds={view.bounds}
        fitPadding={FIT_PADDING}
        polylines={polylines}
        onViewportChange={onViewportChange}
        markers={cursor ? [...markers, buildCursorMarker(cursor)] : markers}
      />
    </Suspense>
  );
}
