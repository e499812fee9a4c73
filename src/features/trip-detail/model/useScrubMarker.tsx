import {useMemo, useRef, useState, type RefObject} from 'react';
import type {LatLon} from '@/domain/geo/coordinates';
import type {MapHandle, MapMarker} from '@/shared/services/mapTypes';
import {DotMarker} from '@/shared/ui/map/DotMarker';

interface ScrubMarker {
  mapRef: RefObject<MapHandle | null>;
  /** Null while no chart is being scrubbed. */
  scrubMarker: MapMarker | null;
  moveScrubMarker: (position: LatLon | null) => void;
}

const MARKER_ID = 'scrub';

/** The screen renders when a scrub starts and ends. In between, the map moves the marker itself. */
export function useScrubMarker(): ScrubMarker {
  const mapRef = useRef<MapHandle>(null);
  const [startPosition, setStartPosition] = useState<LatLon | null>(null);
  const scrubMarker = useMemo(
    () =>
      startPosition && {
        id: MARKER_ID,
        label: 'Position on the chart',
        lat: startPosition.lat,
        lon: startPosition.lon,
        content: <DotMarker color="userPosition" hasHalo />,
        contentKey: MARKER_ID,
        zIndex: 10,
      },
    [startPosition],
  );

  function moveScrubMarker(position: LatLon | null): void {
    if (position && startPosition) {
      mapRef.current?.moveMarker(MARKER_ID, position);
    } else {
      setStartPosition(position);
    }
  }

  return {mapRef, scrubMarker, moveScrubMarker};
}
