import type {
  AuthenticationResponseJSON,
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
  RegistrationResponseJSON,
} from '@simplewebauthn/browser';
import type {AppleAuthorization} from '@/domain/accounts/signInSchemas';

/** The signed-in user's photos. A `localUri` is a moment's `mediaUri`, a path in app storage. */
export interface MediaStore {
  /** Uploads a JPEG. Repeating the call returns the same URL. */
  put(localUri: string): Promise<{url: string}>;
  /** Downloads the photo into app storage and returns its `localUri`. */
  get(url: string): Promise<string>;
  /** Removes the uploaded photo, if it exists. */
  remove(url: string): Promise<void>;
}

export type OAuthProviderId = 'google.com' | 'apple.com';

export interface OAuthIdentity {
  idToken: string;
  rawNonce?: string;
  /** Apple gives the name once, and outside the token. */
  displayName?: string;
  appleAuthorization?: AppleAuthorization;
}

export interface OAuth {
  /** The providers that are configured for this phone. */
  providerIds: OAuthProviderId[];
  /** Shows the provider's sign-in. Resolves with null when the user cancels. */
  authorize(providerId: OAuthProviderId): Promise<OAuthIdentity | null>;
}

/** Both methods resolve with null when the user cancels. */
export interface Passkeys {
  isSupported: boolean;
  create(options: PublicKeyCredentialCreationOptionsJSON): Promise<RegistrationResponseJSON | null>;
  get(options: PublicKeyCredentialRequestOptionsJSON): Promise<AuthenticationResponseJSON | null>;
}

export interface AccountServices {
  mediaStore: MediaStore;
  oauth: OAuth;
  passkeys: Passkeys;
}
