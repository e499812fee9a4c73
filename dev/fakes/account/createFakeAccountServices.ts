import type {AccountServices, OAuth, Passkeys} from '@/shared/services/accountServices';
import type {FakeContext} from '../fakeContext';
import {createFakeIdToken} from './createFakeIdToken';
import {createFakeMediaStore} from './createFakeMediaStore';
import {createAccountOutcomes, type AccountOutcomeStore} from './fakeOutcomes';

export interface FakeAccountServices extends AccountServices {
  accountOutcomes: AccountOutcomeStore;
}

/** A phone without passkeys. The preview replaces it with the browser's WebAuthn. */
const unsupportedPasskeys: Passkeys = {
  isSupported: false,
  create: () => Promise.reject(new Error('The fake phone does not support passkeys')),
  get: () => Promise.reject(new Error('The fake phone does not support passkeys')),
};

function createFakeOAuth(outcomes: AccountOutcomeStore): OAuth {
  return {
    providerIds: ['apple.com', 'google.com'],
    async authorize(providerId) {
      const {oauth, oauthEmail: email} = outcomes.getState();
      if (oauth === 'failed') {
        throw new Error(`The fake provider ${providerId} is set to fail`);
      }
      const idToken = createFakeIdToken(email);
      const appleAuthorization =
        providerId === 'apple.com' ? {code: email, clientId: 'com.wayvolt.app'} : undefined;
      return oauth === 'cancelled'
        ? null
        : {idToken, displayName: 'Dana Rossi', appleAuthorization};
    },
  };
}

export function createFakeAccountServices(context: FakeContext): FakeAccountServices {
  const accountOutcomes = createAccountOutcomes();
  return {
    accountOutcomes,
    mediaStore: createFakeMediaStore(context, accountOutcomes),
    oauth: createFakeOAuth(accountOutcomes),
    passkeys: unsupportedPasskeys,
  };
}
