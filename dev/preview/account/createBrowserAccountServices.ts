import type {FakeAccountServices} from '../../fakes/account/createFakeAccountServices';
import type {FakeServices} from '../../fakes/createFakeServices';

export function createBrowserAccountServices(_fakes: FakeServices): Partial<FakeAccountServices> {
  return {};
}
