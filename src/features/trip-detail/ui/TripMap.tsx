import {useMemo, type ReactElement, type RefObject} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Bounds} from '@/domain/geo/coordinates';
import type {MomentView, TripView} from '@/domain/trips/tripView';
import {buildRoutePolylines} from '@/entities/trip/ui/buildRoutePolylines';
import {buildTripMarkers} from '@/entities/trip/ui/buildTripMarkers';
import {useMarkerZoom} from '@/entities/trip/ui/useMarkerZoom';
import type {MapHandle, MapMarker} from '@/shared/services/mapTypes';
import {usePalette} from '@/shared/theme/ThemeScope';
import {PANEL_OVERLAP} from '@/shared/ui/map/MapPanelLayout';
import {MapView} from '@/shared/ui/map/MapView';

interface TripMapProps {
  view: TripView | null;
  bounds: Bounds | null;
  mapRef: RefObject<MapHandle | null>;
  scrubMarker: MapMarker | null;
  /** Both callbacks must be stable, or the markers are rebuilt on every render. */
  onPressMoment: (moment: MomentView) => void;
  onPressChargeStop: () => void;
}

const BUTTON_ROW_HEIGHT = 72;

export function TripMap(props: TripMapProps): ReactElement {
  const {view, bounds, mapRef, scrubMarker, onPressMoment, onPressChargeStop} = props;
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const {zoom, onViewportChange} = useMarkerZoom();
  const route = view?.route;
  const polylines = useMemo(() => route && buildRoutePolylines(route, palette), [route, palette]);
  const markers = useMemo(
    () => [
      ...(view ? buildTripMarkers(view, {zoom, onPressMoment, onPressChargeStop}) : []),
      ...(scrubMarker ? [scrubMarker] : []),
    ],
    [view, zoom, scrubMarker, onPressMoment, onPressChargeStop],
  );
  return (
    <MapView
      mapRef={mapRef}
      fittedBounds={bounds}
      fitPadding={{
        top: insets.top + BUTTON_ROW_HEIGHT,
        right: 40,
        bottom: PANEL_OVERLAP + 22,
        left: 40,
      }}
      polylines={polylines}
      markers={markers}
      onViewportChange={onViewportChange}
    />
  );
}
