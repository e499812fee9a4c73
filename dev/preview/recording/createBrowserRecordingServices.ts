import type {FakeRecordingServices} from '../../fakes/recording/createFakeRecordingServices';
import type {FakeServices} from '../../fakes/createFakeServices';

export function createBrowserRecordingServices(
  _fakes: FakeServices,
): Partial<FakeRecordingServices> {
  return {};
}
