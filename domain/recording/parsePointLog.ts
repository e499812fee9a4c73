import type {TrackPoint} from '../track/track';

const FIELD_COUNT = 6;

/** Parses the native log's lines of `t,lat,lon,altM,speedMps,accuracyM`, skipping torn ones. */
export function parsePointLog(lines: string): TrackPoint[] {
  return lines
    .split('\n')
    .map(line => line.split(',').map(field => (field === '' ? null : Number(field))))
    .filter(fields => fields.length === FIELD_COUNT)
    .map(([t, lat, lon, altM, speedMps, accuracyM]) => ({
      t: t ?? NaN,
      lat: lat ?? NaN,
      lon: lon ?? NaN,
      altM,
      speedMps,
      accuracyM,
    }));
}
