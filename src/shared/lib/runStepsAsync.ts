import type {Steps} from '@/domain/collections/steps';
import type {AppContainer} from '@/shared/container/appContainer';
import {reachCheckpoint, type TaskControl} from './taskControl';
import {yieldToEventLoop} from './yieldToEventLoop';

/** Runs `steps` to the end, and lets touches and frames run between them. Rejects on an abort. */
export async function runStepsAsync<Result>(
  {environment}: Pick<AppContainer, 'environment'>,
  steps: Steps<Result>,
  control: TaskControl = {},
): Promise<Result> {
  let step = steps.next();
  while (!step.done) {
    // Android suspends JS timers in the background, where a full recording must still be saved.
    if (environment.getState().isForeground) {
      await yieldToEventLoop();
    }
    reachCheckpoint(control, step.value);
    step = steps.next();
  }
  return step.value;
}
