import {suggestTitle} from '@/domain/recording/suggestTitle';
import {groupEntries} from '@/domain/track/chunkCodec';
import {EmptyTrackError} from '@/domain/track/summarizeTrack';
import type {Trip} from '@/domain/trips/trip';
import {replaceTrack} from '@/entities/trip/model/replaceTrack';
import type {AppContainer} from '@/shared/container/appContainer';
import {openRecordingLog} from './recordingLog';

/** Turns the stored points of `trip` into a finished trip. Returns false when they are too few. */
export async function finishStoredRecording(
  container: AppContainer,
  trip: Trip,
  batteryEndPct: number | null,
): Promise<boolean> {
  const {entries} = await openRecordingLog(container, trip);
  try {
    await replaceTrack(container, trip, groupEntries(entries), summary => ({
      state: 'finished',
      title: suggestTitle(trip.activity, summary),
      batteryEndPct,
    }));
    return true;
  } catch (error) {
    if (error instanceof EmptyTrackError) {
      return false;
    }
    throw error;
  }
}
