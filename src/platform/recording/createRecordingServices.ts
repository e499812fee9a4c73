import type {RecordingServices} from '@/shared/services/recordingServices';
import {documentPicker} from './documentPicker';
import {healthSource} from './healthSource';
import {liveActivity} from './liveActivity';
import {trackRecorder} from './trackRecorder';

export function createRecordingServices(): RecordingServices {
  return {trackRecorder, liveActivity, healthSource, documentPicker};
}
