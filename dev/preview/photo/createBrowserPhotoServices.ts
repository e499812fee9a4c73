import type {FakePhotoServices} from '../../fakes/photo/createFakePhotoServices';
import type {FakeServices} from '../../fakes/createFakeServices';

export function createBrowserPhotoServices(_fakes: FakeServices): Partial<FakePhotoServices> {
  return {};
}
