import type {RecordingServices} from '@/shared/services/recordingServices';
import type {FakeContext} from '../fakeContext';

export type FakeRecordingServices = RecordingServices;

export function createFakeRecordingServices(_context: FakeContext): FakeRecordingServices {
  return {};
}
