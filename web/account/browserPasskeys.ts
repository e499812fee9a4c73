import {browserSupportsWebAuthn, startAuthentication} from '@simplewebauthn/browser';
import type {Passkeys} from '@/shared/services/accountServices';

export function ignorePasskeyCancellation(error: Error): null {
  if (error.name === 'NotAllowedError') {
    return null;
  }
  throw error;
}

export const browserPasskeys: Omit<Passkeys, 'create'> = {
  isSupported: browserSupportsWebAuthn(),
  get: optionsJSON => startAuthentication({optionsJSON}).catch(ignorePasskeyCancellation),
};
