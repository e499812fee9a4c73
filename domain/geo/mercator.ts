import {RADIANS_PER_DEGREE, unwrapLongitude, type Bounds, type LatLon} from './coordinates';

/** Web Mercator position: x runs east and y runs south, each from 0 to 1 across the world. */
export interface MercatorPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `zoom` follows Google Maps: the world is `256 × 2^zoom` points wide. */
export interface Camera {
  center: LatLon;
  zoom: number;
}

export const WORLD_SIZE_AT_ZOOM_ZERO = 256;
const MAX_MERCATOR_LAT = 85.051128;

export function projectMercator({lat, lon}: LatLon): MercatorPoint {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  const northing = Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE));
  return {x: lon / 360 + 0.5, y: 0.5 - northing / (2 * Math.PI)};
}

export function unprojectMercator({x, y}: MercatorPoint): LatLon {
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return {lat, lon: (x - 0.5) * 360};
}

/** Returns the camera that shows all of `bounds` in `size`, no closer than `maxZoom`. */
export function fitCamera(bounds: Bounds, size: Size, maxZoom: number = 17): Camera {
  const topLeft = projectMercator({lat: bounds.north, lon: bounds.west});
  const bottomRight = projectMercator({lat: bounds.south, lon: bounds.east});
  const worldSize = Math.min(
    Math.max(1, size.width) / (bottomRight.x - topLeft.x),
    Math.max(1, size.height) / (bottomRight.y - topLeft.y),
  );
  const center = unprojectMercator({
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
  });
  return {
    center: {lat: center.lat, lon: unwrapLongitude(center.lon, 0)},
    zoom: Math.min(maxZoom, Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_ZERO)),
  };
}

/** Returns where `position` falls in a view of `size` that shows `camera`. */
export function projectToView(position: LatLon, camera: Camera, size: Size): MercatorPoint {
  const worldSize = WORLD_SIZE_AT_ZOOM_ZERO * 2 ** camera.zoom;
  const center = projectMercator(camera.center);
  const point = projectMercator({
    lat: position.lat,
    lon: unwrapLongitude(position.lon, camera.center.lon),
  });
  return {
    x: (point.x - center.x) * worldSize + size.width / 2,
    y: (point.y - center.y) * worldSize + size.height / 2,
  };
}

/** Returns the area that `camera` shows in a view of `size`. */
export function computeVisibleBounds(camera: Camera, size: Size): Bounds {
  const worldSize = WORLD_SIZE_AT_ZOOM_ZERO * 2 ** camera.zoom;
  const center = projectMercator(camera.center);
  const halfWidth = Math.min(0.5, size.width / worldSize / 2);
  const halfHeight = size.height / worldSize / 2;
  const topLeft = unprojectMercator({x: center.x - halfWidth, y: center.y - halfHeight});
  const bottom = unprojectMercator({x: center.x, y: center.y + halfHeight});
  const west = unwrapLongitude(topLeft.lon, 0);
  return {south: bottom.lat, west, north: topLeft.lat, east: west + halfWidth * 720};
}

export type Padding = Record<'top' | 'right' | 'bottom' | 'left', number>;

/** Returns the camera that shows `bounds` in the part of `size` that `padding` leaves free. */
export function fitPaddedCamera(bounds: Bounds, size: Size, padding: Padding): Camera {
  const {center, zoom} = fitCamera(bounds, {
    width: size.width - padding.left - padding.right,
    height: size.height - padding.top - padding.bottom,
  });
  const worldSize = WORLD_SIZE_AT_ZOOM_ZERO * 2 ** zoom;
  const {x, y} = projectMercator(center);
  const shifted = unprojectMercator({
    x: x + (padding.right - padding.left) / 2 / worldSize,
    y: y + (padding.bottom - padding.top) / 2 / worldSize,
  });
  return {center: {lat: shifted.lat, lon: unwrapLongitude(shifted.lon, 0)}, zoom};
}
