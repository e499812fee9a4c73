import {useState} from 'react';
import type {MapViewport} from '@/shared/services/mapTypes';

interface MarkerZoom {
  /** For `buildTripMarkers`; undefined until the map is ready. */
  zoom: number | undefined;
  onViewportChange: (viewport: MapViewport) => void;
}

/** Follows a map's zoom in half steps, so that panning rebuilds no marker. */
export function useMarkerZoom(): MarkerZoom {
  const [zoom, setZoom] = useState<number>();
  return {zoom, onViewportChange: viewport => setZoom(Math.round(viewport.zoom * 2) / 2)};
}
