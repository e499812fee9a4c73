import {useEffect, useMemo, useRef, useState, type RefObject} from 'react';
import {useStore} from 'zustand';
import type {Bounds} from '@/domain/geo/coordinates';
import {fitCamera} from '@/domain/geo/mercator';
import {splitIntoChunks} from '@/domain/replay/trail';
import type {TripView} from '@/domain/trips/tripView';
import type {MapHandle, MapPolyline} from '@/shared/services/mapTypes';
import {usePalette} from '@/shared/theme/ThemeScope';
import {buildTrailPolylines} from './buildTrailPolylines';
import type {ReplayPlayer} from './replayPlayer';

interface ReplayMapModel {
  mapRef: RefObject<MapHandle | null>;
  polylines: MapPolyline[];
  /** Null while the camera follows the marker. */
  fittedBounds: Bounds | null;
  isFollowing: boolean;
  toggleFollowing: () => void;
}

export const POSITION_MARKER_ID = 'replay-position';

/** The following camera shows the route as if the screen were this large. */
const FOLLOWING_SIZE = {width: 1800, height: 1800};

export function useReplayMap({route, bounds}: TripView, {store}: ReplayPlayer): ReplayMapModel {
  const palette = usePalette();
  const mapRef = useRef<MapHandle>(null);
  const [isFollowing, setIsFollowing] = useState(false);
  const sample = useStore(store, state => state.displayedPosition.sample);
  const chunks = useMemo(() => splitIntoChunks(route), [route]);
  const polylines = useMemo(
    () => buildTrailPolylines(chunks, sample, palette),
    [chunks, sample, palette],
  );

  useEffect(() => {
    const zoom = isFollowing && bounds ? fitCamera(bounds, FOLLOWING_SIZE).zoom : null;
    function showPosition(): void {
      const center = store.getState().position.sample;
      mapRef.current?.moveMarker(POSITION_MARKER_ID, center);
      if (zoom !== null) {
        mapRef.current?.moveCamera({center, zoom}, 0);
      }
    }
    showPosition();
    return store.subscribe(showPosition);
  }, [store, isFollowing, bounds]);

  return {
    mapRef,
    polylines,
    fittedBounds: isFollowing ? null : bounds,
    isFollowing,
    toggleFollowing: () => setIsFollowing(!isFollowing),
  };
}
