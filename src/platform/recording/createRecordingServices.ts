import type {CoreServices} from '@/shared/services/coreServices';
import type {RecordingServices} from '@/shared/services/recordingServices';
import {documentPicker} from './documentPicker';
import {healthSource} from './healthSource';
import {liveActivity} from './liveActivity';
import {trackRecorder} from './trackRecorder';

export function createRecordingServices(_core: CoreServices): RecordingServices {
  return {trackRecorder, liveActivity, healthSource, documentPicker};
}
