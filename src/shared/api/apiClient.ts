import axios, {isAxiosError, type AxiosInstance} from 'axios';
import type {CoreServices} from '@/shared/services/coreServices';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiClients {
  /** For endpoints that need no account. It never waits for a token. */
  publicApi: AxiosInstance;
  /** Sends the signed-in user's ID token as a Bearer header; for a guest it sends none. */
  api: AxiosInstance;
}

export function createApiClients({
  publicBaseUrl,
  auth,
}: Pick<CoreServices, 'publicBaseUrl' | 'auth'>): ApiClients {
  const options = {baseURL: publicBaseUrl, timeout: REQUEST_TIMEOUT_MS, allowAbsoluteUrls: false};
  const api = axios.create(options);
  api.interceptors.request.use(async request => {
    await auth.authStateReady();
    const idToken = await auth.currentUser?.getIdToken();
    if (idToken) {
      request.headers.setAuthorization(`Bearer ${idToken}`);
    }
    return request;
  });
  return {api, publicApi: axios.create(options)};
}

/** Returns the `code` of the functions' error response, or null for any other failure. */
export function getApiErrorCode(error: unknown): string | null {
  return (isAxiosError(error) && error.response?.data?.code) || null;
}

/** Returns the sentence for the error's code in `messagesByCode`, or a general one. */
export function describeApiError(
  error: unknown,
  messagesByCode: Record<string, string> = {},
): string {
  const code = getApiErrorCode(error);
  if (code === null) {
    return "We can't reach Wayvolt. Check your connection and try again.";
  }
  if (code === 'unauthenticated') {
    return 'Sign in again to continue.';
  }
  return messagesByCode[code] ?? 'Something went wrong on our side. Try again in a moment.';
}
