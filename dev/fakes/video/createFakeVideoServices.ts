import type {VideoServices} from '@/shared/services/videoServices';
import type {FakeContext} from '../fakeContext';

export type FakeVideoServices = VideoServices;

export function createFakeVideoServices(_context: FakeContext): FakeVideoServices {
  return {};
}
