import {startRegistration} from '@simplewebauthn/browser';
import {browserPasskeys, ignorePasskeyCancellation} from '../../../web/account/browserPasskeys';
import type {FakeAccountServices} from '../../fakes/account/createFakeAccountServices';
import type {FakeServices} from '../../fakes/createFakeServices';

export function createBrowserAccountServices(_fakes: FakeServices): Partial<FakeAccountServices> {
  return {
    passkeys: {
      ...browserPasskeys,
      create: optionsJSON => startRegistration({optionsJSON}).catch(ignorePasskeyCancellation),
    },
  };
}
