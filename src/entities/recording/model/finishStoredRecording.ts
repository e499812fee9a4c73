import {suggestTitle} from '@/domain/recording/suggestTitle';
import {groupEntries} from '@/domain/track/chunkCodec';
import {EmptyTrackError} from '@/domain/track/summarizeTrack';
import type {Trip, TripSummary} from '@/domain/trips/trip';
import {replaceTrack} from '@/entities/trip/model/replaceTrack';
import type {AppContainer} from '@/shared/container/appContainer';
import {openRecordingLog} from './recordingLog';

/**
 * A finished trip spans its first to its last point, but a photo or a charge can date from before
 * the first fix or from a final pause. Outside `summary`, the photo would be unplaced and the
 * charge missing from the consumption, although the battery readings include it.
 */
async function clampAttachmentTimes(
  {repositories: {moments, chargeStops}, services}: AppContainer,
  runningTrip: Trip,
  summary: TripSummary,
): Promise<void> {
  const finishTime = services.clock.getTime();
  const clampTime = (time: number): number =>
    time >= runningTrip.summary.startAt && time <= finishTime
      ? Math.max(summary.startAt, Math.min(summary.endAt, time))
      : time;

  for (const {id, tripId, takenAt, placement} of moments.list()) {
    if (tripId === runningTrip.id && takenAt !== null && placement === null) {
      await moments.update(id, {takenAt: clampTime(takenAt)});
    }
  }
  for (const {id, tripId, at} of chargeStops.list()) {
    if (tripId === runningTrip.id) {
      await chargeStops.update(id, {at: clampTime(at)});
    }
  }
}

/** Turns the stored points of `trip` into a finished trip. Returns false when they are too few. */
export async function finishStoredRecording(
  container: AppContainer,
  trip: Trip,
  batteryEndPct: number | null,
): Promise<boolean> {
  const {entries} = await openRecordingLog(container, trip);
  try {
    await replaceTrack(container, trip, groupEntries(entries), {
      async prepareChanges(summary) {
        await clampAttachmentTimes(container, trip, summary);
        return {state: 'finished', title: suggestTitle(trip.activity, summary), batteryEndPct};
      },
    });
    return true;
  } catch (error) {
    if (error instanceof EmptyTrackError) {
      return false;
    }
    throw error;
  }
}
