import {onDocumentWritten} from 'firebase-functions/firestore';
import {onRequest} from 'firebase-functions/https';
import {onSchedule} from 'firebase-functions/scheduler';
import {createApi} from './createApi';
import type {Dependencies} from './dependencies';
import {pollFeeds} from './feeds/feedModule';
import {handleTripWrite} from './sharing/sharingModule';

export const FUNCTIONS_REGION = 'europe-west1';

/** `getDependencies` runs on the first invocation: settings are absent while the CLI deploys. */
export function createFunctions(
  getDependencies: () => Dependencies,
): Record<'api' | 'poller' | 'tripTrigger', unknown> {
  const region = FUNCTIONS_REGION;
  let dependencies: Dependencies | undefined;
  let api: ReturnType<typeof createApi> | undefined;
  const resolveDependencies = (): Dependencies => (dependencies ??= getDependencies());

  return {
    api: onRequest({region, memory: '1GiB'}, (request, response) => {
      api ??= createApi(resolveDependencies());
      api(request, response);
    }),
    poller: onSchedule(
      {region, schedule: 'every 1 minutes', memory: '1GiB', timeoutSeconds: 540},
      () => pollFeeds(resolveDependencies()),
    ),
    tripTrigger: onDocumentWritten(
      {region, document: 'users/{userId}/trips/{tripId}', memory: '1GiB', retry: true},
      event => handleTripWrite(resolveDependencies(), event.params),
    ),
  };
}
