import type {FakeVideoServices} from '../../fakes/video/createFakeVideoServices';
import type {FakeServices} from '../../fakes/createFakeServices';

export function createBrowserVideoServices(_fakes: FakeServices): Partial<FakeVideoServices> {
  return {};
}
