import type {ReactElement} from 'react';
import type {FakeServices} from '../../fakes/createFakeServices';

export function PushControls(_props: {services: FakeServices}): ReactElement | null {
  return null;
}
