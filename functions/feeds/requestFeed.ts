import axios, {isAxiosError, type AxiosRequestConfig, type AxiosResponse} from 'axios';
import pRetry from 'p-retry';
import type {FeedRequest} from './feedAdapter';

const RETRY_COUNT = 2;
const MAX_BODY_BYTE_COUNT = 256 * 1024 * 1024;

/** A 403 or 429 is a rate limit, which a quick retry would extend. The next poll tries again. */
function isTransient(error: Error): boolean {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return status === undefined || status < 400 || status >= 500;
}

/** Sends a GET request and passes the response to `readBody`, retrying both on a transient error. */
export function requestFeed<Body, Result>(
  {feed, signal}: Pick<FeedRequest, 'feed' | 'signal'>,
  config: AxiosRequestConfig,
  readBody: (response: AxiosResponse<Body>) => Result | Promise<Result>,
): Promise<Result> {
  async function sendRequest(): Promise<Result> {
    // The `timeout` option of axios does not cover a body that arrives slowly.
    const timeout = AbortSignal.timeout(feed.requestTimeoutS * 1000);
    try {
      const response = await axios.request<Body>({
        ...config,
        maxContentLength: MAX_BODY_BYTE_COUNT,
        signal: AbortSignal.any([signal, timeout]),
      });
      return await readBody(response);
    } catch (error) {
      throw timeout.aborted
        ? new Error(`GET ${config.url} exceeded requestTimeoutS ${feed.requestTimeoutS}`)
        : error;
    }
  }

  return pRetry(sendRequest, {
    retries: RETRY_COUNT,
    minTimeout: feed.retryDelayS * 1000,
    shouldRetry: ({error}) => isTransient(error),
    signal,
  });
}
