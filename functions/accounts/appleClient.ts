import axios from 'axios';
import {decode, sign} from 'jsonwebtoken';
import type {AppleAuthorization} from '@/domain/accounts/signInSchemas';

/** Apple's REST API. Firebase's `revokeAccessToken` needs an access token, which a phone never gets. */
export interface AppleClient {
  redeemCode(authorization: AppleAuthorization): Promise<AppleGrant>;
  revokeGrant(grant: AppleGrant): Promise<void>;
}

export interface AppleGrant {
  clientId: string;
  appleUserId: string;
  refreshToken: string;
}

export interface AppleKey {
  teamId: string;
  keyId: string;
  /** The contents of the `.p8` file. */
  privateKey: string;
}

export const APPLE_ORIGIN = 'https://appleid.apple.com';
/** Both requests together must end before the phone's own timeout. */
const REQUEST_TIMEOUT_MS = 5_000;

export function createAppleClient(origin: string, key: AppleKey): AppleClient {
  function createClientSecret(clientId: string): string {
    return sign({}, key.privateKey, {
      algorithm: 'ES256',
      keyid: key.keyId,
      issuer: key.teamId,
      subject: clientId,
      audience: APPLE_ORIGIN,
      expiresIn: '5m',
    });
  }

  async function postForm<Body>(path: string, clientId: string, fields: object): Promise<Body> {
    const form = {...fields, client_id: clientId, client_secret: createClientSecret(clientId)};
    const response = await axios.post<Body>(origin + path, form, {
      headers: {'Content-Type': 'application/x-www-form-urlencoded'},
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return response.data;
  }

  return {
    async redeemCode({code, clientId, redirectUri}) {
      const tokens = await postForm<{id_token: string; refresh_token: string}>(
        '/auth/token',
        clientId,
        {grant_type: 'authorization_code', code, redirect_uri: redirectUri},
      );
      // The token comes straight from Apple over TLS, so its signature needs no check.
      const appleUserId = decode(tokens.id_token, {json: true})!.sub!;
      return {clientId, appleUserId, refreshToken: tokens.refresh_token};
    },
    async revokeGrant({clientId, refreshToken}) {
      await postForm('/auth/revoke', clientId, {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
}
