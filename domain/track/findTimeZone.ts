import lookUpTimeZone from '@photostructure/tz-lookup';
import type {LatLon} from '../geo/coordinates';
import type {TripSummary} from '../trips/trip';

const MS_PER_MINUTE = 60_000;

function computeUtcOffsetMinutes(timeZone: string, time: number): number {
  const text = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  }).format(time);
  const [month, day, year, hour, minute] = text.split(/\D+/).map(Number);
  // Some engines print the hour after midnight as 24.
  const wallClockTime = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockTime / MS_PER_MINUTE - Math.floor(time / MS_PER_MINUTE);
}

export function getDeviceUtcOffsetMinutes(time: number): number {
  return 0 - new Date(time).getTimezoneOffset();
}

/** Returns the zone at `position` and its offset at `time`, or the device's if `Intl` lacks it. */
export function findTimeZone(
  position: LatLon,
  time: number,
): Pick<TripSummary, 'timeZone' | 'utcOffsetMinutes'> {
  const timeZone = lookUpTimeZone(position.lat, position.lon);
  try {
    return {timeZone, utcOffsetMinutes: computeUtcOffsetMinutes(timeZone, time)};
  } catch {
    return {timeZone, utcOffsetMinutes: getDeviceUtcOffsetMinutes(time)};
  }
}
