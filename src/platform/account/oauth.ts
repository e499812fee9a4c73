import {appleAuth, appleAuthAndroid} from '@invertase/react-native-apple-authentication';
import {Platform} from 'react-native';
import {authorize} from 'react-native-app-auth';
import Config from 'react-native-config';
import {getBundleId} from 'react-native-device-info';
import {createId} from '@/shared/lib/createId';
import type {OAuth, OAuthIdentity, OAuthProviderId} from '@/shared/services/accountServices';

const googleClientId = Platform.select({
  ios: Config.GOOGLE_OAUTH_IOS_CLIENT_ID,
  android: Config.GOOGLE_OAUTH_ANDROID_CLIENT_ID,
});
const {APPLE_SERVICE_ID, APPLE_REDIRECT_URL} = Config;

// AppAuth has no code for a cancellation: iOS reports error -3, and Android "User cancelled flow".
const GOOGLE_CANCELLATION_PATTERN = /error -3\b|cancel|access_denied/i;

function joinNames(...names: (string | null | undefined)[]): string | undefined {
  return names.filter(Boolean).join(' ') || undefined;
}

async function authorizeWithGoogle(): Promise<OAuthIdentity> {
  const {idToken} = await authorize({
    issuer: 'https://accounts.google.com',
    clientId: googleClientId!,
    redirectUrl: 'com.wayvolt.app:/oauth2redirect',
    scopes: ['openid', 'email', 'profile'],
    additionalParameters: {prompt: 'select_account'},
  });
  return {idToken};
}

async function authorizeWithAppleOnIos(): Promise<OAuthIdentity> {
  const {identityToken, nonce, fullName, authorizationCode} = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
  });
  return {
    idToken: identityToken!,
    rawNonce: nonce,
    displayName: joinNames(fullName?.givenName, fullName?.familyName),
    appleAuthorization: {code: authorizationCode!, clientId: getBundleId()},
  };
}

async function authorizeWithAppleOnAndroid(): Promise<OAuthIdentity> {
  const rawNonce = createId();
  appleAuthAndroid.configure({
    clientId: APPLE_SERVICE_ID!,
    redirectUri: APPLE_REDIRECT_URL!,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.ALL,
    nonce: rawNonce,
    state: createId(),
  });
  const {id_token: idToken, user, code} = await appleAuthAndroid.signIn();
  return {
    idToken: idToken!,
    rawNonce,
    displayName: joinNames(user?.name?.firstName, user?.name?.lastName),
    appleAuthorization: {code, clientId: APPLE_SERVICE_ID!, redirectUri: APPLE_REDIRECT_URL},
  };
}

interface Provider {
  isConfigured: boolean;
  authorize(): Promise<OAuthIdentity>;
  isCancellation(error: {code?: string; message: string}): boolean;
}

const PROVIDERS: Record<OAuthProviderId, Provider> = {
  'apple.com':
    Platform.OS === 'ios'
      ? {
          isConfigured: true,
          authorize: authorizeWithAppleOnIos,
          isCancellation: ({code}) => code === appleAuth.Error.CANCELED,
        }
      : {
          isConfigured: Boolean(APPLE_SERVICE_ID && APPLE_REDIRECT_URL),
          authorize: authorizeWithAppleOnAndroid,
          isCancellation: ({message}) => message === appleAuthAndroid.Error.SIGNIN_CANCELLED,
        },
  'google.com': {
    isConfigured: Boolean(googleClientId),
    authorize: authorizeWithGoogle,
    isCancellation: ({code, message}) => GOOGLE_CANCELLATION_PATTERN.test(`${code} ${message}`),
  },
};

export function createOAuth(): OAuth {
  return {
    providerIds: (Object.keys(PROVIDERS) as OAuthProviderId[]).filter(
      providerId => PROVIDERS[providerId].isConfigured,
    ),
    authorize: providerId =>
      PROVIDERS[providerId]
        .authorize()
        .catch(error =>
          PROVIDERS[providerId].isCancellation(error) ? null : Promise.reject(error),
        ),
  };
}
