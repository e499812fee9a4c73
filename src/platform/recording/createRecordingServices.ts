import type {CoreServices} from '@/shared/services/coreServices';
import type {RecordingServices} from '@/shared/services/recordingServices';

export function createRecordingServices(_core: CoreServices): RecordingServices {
  return {};
}
