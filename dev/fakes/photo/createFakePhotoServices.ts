import type {PhotoServices} from '@/shared/services/photoServices';
import type {FakeContext} from '../fakeContext';

export type FakePhotoServices = PhotoServices;

export function createFakePhotoServices(_context: FakeContext): FakePhotoServices {
  return {};
}
