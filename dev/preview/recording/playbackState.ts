import {computeDistanceM, type LatLon} from '@/domain/geo/coordinates';
import type {Track} from '@/domain/track/track';
import type {Device} from '../../fakes/core/deviceState';

const STORAGE_KEY = 'routePlayback';
const ON_ROUTE_DISTANCE_M = 10;
const MIN_REMAINING_POINT_COUNT = 60;

/** A real phone keeps its clock and position when the app is killed, so a reload must too. */
export function savePlaybackState(device: Device): void {
  const {clockOffsetMs, position} = device.getState();
  localStorage.setItem(STORAGE_KEY, JSON.stringify({clockOffsetMs, position}));
}

export function restorePlaybackState(device: Device): void {
  device.setState(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
}

/** Returns the rest of `track` when `position` is part of the way along it, else all of it. */
export function continueTrackFrom(track: Track, position: LatLon): Track {
  const points = track.flat();
  const index = points.findIndex(point => computeDistanceM(point, position) < ON_ROUTE_DISTANCE_M);
  const isUnderway = index > 0 && index < points.length - MIN_REMAINING_POINT_COUNT;
  return isUnderway ? [points.slice(index)] : track;
}
