import {useEffect, useState} from 'react';
import type {LatLon} from '@/domain/geo/coordinates';
import {rateGpsQuality, type GpsQuality} from '@/domain/recording/gpsQuality';
import {useRecording} from '@/entities/recording/model/useRecording';
import {useServices} from '@/shared/container/useAppContainer';
import type {Position} from '@/shared/services/coreServices';
import {useIsVisible} from './useIsVisible';

const MAX_FIX_AGE_MS = 15_000;

export interface LivePosition {
  position: LatLon | null;
  quality: GpsQuality;
}

function useIsStale(fixTime: number | undefined): boolean {
  const {clock} = useServices();
  const [staleFixTime, setStaleFixTime] = useState<number>();
  useEffect(() => {
    if (fixTime === undefined) {
      return undefined;
    }
    const delayMs = Math.max(0, fixTime + MAX_FIX_AGE_MS - clock.getTime());
    const timer = setTimeout(() => setStaleFixTime(fixTime), delayMs);
    return () => clearTimeout(timer);
  }, [clock, fixTime]);
  return fixTime !== undefined && fixTime === staleFixTime;
}

/** Follows the recording's fixes, or the foreground position until there is one. */
export function useLivePosition(isGranted: boolean): LivePosition {
  const {geolocation} = useServices();
  const isVisible = useIsVisible();
  const fix = useRecording(recording => (isVisible && recording?.latestFix) || null);
  const isStale = useIsStale(fix?.t);
  const [watched, setWatched] = useState<Position | null>(null);
  const isWatching = isVisible && isGranted && !fix;

  useEffect(
    () => (isWatching ? geolocation.watchPosition(setWatched, () => setWatched(null)) : undefined),
    [geolocation, isWatching],
  );

  const position = fix ?? watched;
  return {position, quality: rateGpsQuality(isStale || !isGranted ? null : position)};
}
