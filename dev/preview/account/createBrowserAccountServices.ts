import {startAuthentication, startRegistration} from '@simplewebauthn/browser';
import type {FakeAccountServices} from '../../fakes/account/createFakeAccountServices';
import type {FakeServices} from '../../fakes/createFakeServices';

function ignoreCancellation(error: Error): null {
  if (error.name === 'NotAllowedError') {
    return null;
  }
  throw error;
}

export function createBrowserAccountServices(_fakes: FakeServices): Partial<FakeAccountServices> {
  return {
    passkeys: {
      isSupported: true,
      create: optionsJSON => startRegistration({optionsJSON}).catch(ignoreCancellation),
      get: optionsJSON => startAuthentication({optionsJSON}).catch(ignoreCancellation),
    },
  };
}
