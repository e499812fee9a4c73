import {parsePointLog} from '@/domain/recording/parsePointLog';
import type {RecorderFailure, TrackRecorder} from '@/shared/services/recordingServices';
import NativeTrackRecorder from '../specs/NativeTrackRecorder';

export const trackRecorder: TrackRecorder = {
  start: () => NativeTrackRecorder.start(),
  stop: () => NativeTrackRecorder.stop(),
  isRunning: () => NativeTrackRecorder.isRunning(),
  async read(cursor, maxPointCount) {
    const result = await NativeTrackRecorder.read(cursor, maxPointCount);
    return {points: parsePointLog(result.lines), cursor: result.cursor};
  },
  acknowledge: cursor => NativeTrackRecorder.acknowledge(cursor),
  subscribe({onAppend, onFailure}) {
    const subscriptions = [
      NativeTrackRecorder.onAppend(onAppend),
      NativeTrackRecorder.onFailure(code => onFailure(code as RecorderFailure)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
