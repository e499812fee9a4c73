import {useCallback, useEffect, useRef, useState, type RefObject} from 'react';
import {computeBounds, unwrapLongitude, type Bounds, type LatLon} from '@/domain/geo/coordinates';
import {
  computeVisibleBounds,
  fitPaddedCamera,
  projectMercator,
  unprojectMercator,
  WORLD_SIZE_AT_ZOOM_ZERO,
  type Camera,
  type Padding,
  type Size,
} from '@/domain/geo/mercator';
import {getBoundsCenter} from '@/domain/stations/tileGeometry';
import {useUserPosition} from '@/entities/station/model/userPosition';
import {useAppContainer} from '@/shared/container/useAppContainer';
import type {MapHandle, MapViewport} from '@/shared/services/mapTypes';
import {getLastCameraStore} from './chargingPreferences';

const EUROPE_CAMERA: Camera = {center: {lat: 54, lon: 12}, zoom: 3.5};
const NEIGHBOURHOOD_ZOOM = 15;
/** Centres the user in the part of the map below the search bar and the chips. */
const POSITION_OFFSET = 64;
const MOVE_DURATION_MS = 350;
/** Keeps fitted markers clear of the search bar, the chips and the panel. */
const FIT_PADDING: Padding = {top: 250, right: 70, bottom: 70, left: 70};

export interface MapCamera {
  mapRef: RefObject<MapHandle | null>;
  /** Set ahead of the map's own report, so that stations load while the map starts or moves. */
  viewport: MapViewport;
  onViewportChange: (viewport: MapViewport, size: Size) => void;
  onGesture: () => void;
  showPosition: (position: LatLon) => void;
  /** Fits `positions` and `areas`, at `minZoom` or closer. */
  showAll: (positions: readonly LatLon[], areas?: readonly Bounds[], minZoom?: number) => void;
}

function buildNeighbourhoodCamera(position: LatLon): Camera {
  const {x, y} = projectMercator(position);
  const worldSize = WORLD_SIZE_AT_ZOOM_ZERO * 2 ** NEIGHBOURHOOD_ZOOM;
  return {
    center: unprojectMercator({x, y: y - POSITION_OFFSET / worldSize}),
    zoom: NEIGHBOURHOOD_ZOOM,
  };
}

function buildViewport(camera: Camera, size: Size): MapViewport {
  return {...camera, bounds: computeVisibleBounds(camera, size)};
}

/** Opens where the map was left, and moves to the first position unless the user moved it first. */
export function useMapCamera(screenSize: Size): MapCamera {
  const lastCameraStore = getLastCameraStore(useAppContainer());
  const position = useUserPosition();
  const mapRef = useRef<MapHandle>(null);
  const mapSize = useRef(screenSize);
  const hasMoved = useRef(false);
  const [viewport, setViewport] = useState(() =>
    buildViewport(lastCameraStore.getState().camera ?? EUROPE_CAMERA, screenSize),
  );

  const moveCamera = useCallback((camera: Camera, durationMs: number) => {
    hasMoved.current = true;
    mapRef.current?.moveCamera(camera, durationMs);
    setViewport(buildViewport(camera, mapSize.current));
  }, []);

  useEffect(() => {
    if (position && !hasMoved.current) {
      moveCamera(buildNeighbourhoodCamera(position), 0);
    }
  }, [moveCamera, position]);

  const showAll = useCallback<MapCamera['showAll']>(
    (positions, areas = [], minZoom = 0) => {
      const corners = areas.flatMap(({south, west, north, east}) => [
        {lat: south, lon: west},
        {lat: north, lon: east},
      ]);
      const bounds = computeBounds([...positions, ...corners]);
      if (bounds) {
        const {center, zoom} = fitPaddedCamera(bounds, mapSize.current, FIT_PADDING);
        const camera =
          zoom >= minZoom ? {center, zoom} : {center: getBoundsCenter(bounds), zoom: minZoom};
        moveCamera(camera, MOVE_DURATION_MS);
      }
    },
    [moveCamera],
  );

  return {
    mapRef,
    viewport,
    showAll,
    showPosition: center => moveCamera(buildNeighbourhoodCamera(center), MOVE_DURATION_MS),
    onGesture: () => void (hasMoved.current = true),
    onViewportChange(newViewport, size) {
      mapSize.current = size;
      setViewport(newViewport);
      const {center, zoom} = newViewport;
      const camera = {center: {lat: center.lat, lon: unwrapLongitude(center.lon, 0)}, zoom};
      // Losing the last camera costs the user nothing worth a message.
      lastCameraStore.save({camera}).catch(() => {});
    },
  };
}
