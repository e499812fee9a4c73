import {getDeviceUtcOffsetMinutes} from '../track/findTimeZone';
import {createTrip, type Trip, type TripSummary} from '../trips/trip';
import {suggestTitle} from './suggestTitle';

/** The revision under which a running recording stores its points. */
export const RECORDING_REVISION = 'recording';

export type RecordingOptions = Pick<
  Trip,
  'activity' | 'vehicleId' | 'batteryKwh' | 'batteryStartPct'
>;

/** Returns the record that photos and charges attach to. Finishing replaces its summary. */
export function createRunningTrip(id: string, startAt: number, options: RecordingOptions): Trip {
  const {activity, vehicleId, batteryKwh, batteryStartPct} = options;
  const summary: TripSummary = {
    startAt,
    endAt: startAt,
    timeZone: 'UTC',
    utcOffsetMinutes: getDeviceUtcOffsetMinutes(startAt),
    distanceM: 0,
    movingTimeS: 0,
    maxSpeedMps: 0,
    ascentM: 0,
    descentM: 0,
    stopCount: 0,
    countries: [],
    bounds: null,
    previewRoute: [],
    trackRevision: RECORDING_REVISION,
    chunkCount: 0,
    pointCount: 0,
  };
  return createTrip({
    id,
    title: suggestTitle(activity, summary),
    activity,
    source: 'recorded',
    state: 'recording',
    summary,
    vehicleId,
    batteryKwh,
    batteryStartPct,
  });
}
