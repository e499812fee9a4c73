import type {PushServices} from '@/shared/services/pushServices';
import type {FakeContext} from '../fakeContext';

export type FakePushServices = PushServices;

export function createFakePushServices(_context: FakeContext): FakePushServices {
  return {};
}
