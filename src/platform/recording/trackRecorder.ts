import {AppRegistry} from 'react-native';
import {parsePointLog} from '@/domain/recording/parsePointLog';
import {yieldToEventLoop} from '@/shared/lib/yieldToEventLoop';
import type {RecorderFailure, TrackRecorder} from '@/shared/services/recordingServices';
import NativeTrackRecorder from '../specs/NativeTrackRecorder';

// TrackRecorderModule.kt starts this task after each fix in the background.
AppRegistry.registerHeadlessTask('RunDueTimers', () => yieldToEventLoop);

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
