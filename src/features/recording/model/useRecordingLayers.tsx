import {useMemo} from 'react';
import type {LatLon} from '@/domain/geo/coordinates';
import type {Route} from '@/domain/track/track';
import {buildTripView} from '@/domain/trips/buildTripView';
import {usePhotoUris} from '@/entities/moment/model/usePhotoUris';
import {useRecording} from '@/entities/recording/model/useRecording';
import {buildRoutePolylines} from '@/entities/trip/ui/buildRoutePolylines';
import {buildTripMarkers} from '@/entities/trip/ui/buildTripMarkers';
import {useRepositories} from '@/shared/container/useAppContainer';
import type {MapMarker, MapPolyline} from '@/shared/services/mapTypes';
import {useRecord, useRecords} from '@/shared/storage/useRecords';
import {usePalette} from '@/shared/theme/ThemeScope';
import {DotMarker} from '@/shared/ui/map/DotMarker';
import {useIsVisible} from './useIsVisible';

const EMPTY_ROUTE: Route = {segments: [], stops: [], slopes: []};

interface RecordingLayers {
  route: Route;
  polylines: MapPolyline[];
  markers: MapMarker[];
}

function buildPositionMarker({lat, lon}: LatLon, isRecording: boolean): MapMarker {
  const color = isRecording ? 'routeLine' : 'userPosition';
  return {
    id: 'position',
    label: 'Your position',
    lat,
    lon,
    content: <DotMarker color={color} hasHalo />,
    contentKey: color,
    zIndex: 10,
  };
}

/** Returns what the Record map draws. A hidden screen draws nothing, which saves battery. */
export function useRecordingLayers(position: LatLon | null): RecordingLayers {
  const repositories = useRepositories();
  const palette = usePalette();
  const isVisible = useIsVisible();
  const recording = useRecording(current => (isVisible ? current : null));
  const trip = useRecord(repositories.trips, recording?.tripId ?? null);
  const chargeStops = useRecords(repositories.chargeStops);
  const allMoments = useRecords(repositories.moments);
  const moments = useMemo(
    () => allMoments.filter(moment => moment.tripId === trip?.id),
    [allMoments, trip?.id],
  );
  const photoUris = usePhotoUris(moments);

  return useMemo(() => {
    const route = recording?.getRoute() ?? EMPTY_ROUTE;
    const markers = position ? [buildPositionMarker(position, recording !== null)] : [];
    if (trip) {
      const part = {trip: {...trip, summary: {...trip.summary, endAt: Infinity}}, route};
      const getUri = ({id}: {id: string}): string | null => photoUris.get(id) ?? null;
      const view = buildTripView(trip, [part], moments, chargeStops, getUri);
      markers.push(...buildTripMarkers(view).filter(marker => marker.id !== 'finish'));
    }
    return {route, markers, polylines: buildRoutePolylines(route, palette)};
  }, [chargeStops, moments, palette, photoUris, position, recording, trip]);
}
