import type {AuthenticationResponseJSON, RegistrationResponseJSON} from '@simplewebauthn/browser';
import {Passkey, type PasskeyCreateRequest, type PasskeyGetRequest} from 'react-native-passkey';
import type {Passkeys} from '@/shared/services/accountServices';

/** The library follows WebAuthn's JSON format, but its types make these fields optional. */
async function completeCredential<T>(request: Promise<{id: string}>): Promise<T | null> {
  try {
    const result = await request;
    return {...result, rawId: result.id, type: 'public-key', clientExtensionResults: {}} as T;
  } catch (error) {
    if ((error as {error?: string}).error === 'UserCancelled') {
      return null;
    }
    throw error;
  }
}

export function createPasskeys(): Passkeys {
  return {
    isSupported: Passkey.isSupported(),
    create: options =>
      completeCredential<RegistrationResponseJSON>(Passkey.create(options as PasskeyCreateRequest)),
    get: options =>
      completeCredential<AuthenticationResponseJSON>(Passkey.get(options as PasskeyGetRequest)),
  };
}
