import type {AccountServices} from '@/shared/services/accountServices';
import type {FakeContext} from '../fakeContext';

export type FakeAccountServices = AccountServices;

export function createFakeAccountServices(_context: FakeContext): FakeAccountServices {
  return {};
}
