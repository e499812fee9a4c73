import {createRetryQueue} from './retryQueue';

function createQueueWithFailingItem() {
  const clock = {now: 0};
  const failingTask = jest.fn().mockRejectedValue(new Error('Refused'));
  const healthyTask = jest.fn().mockResolvedValue(undefined);
  const queue = createRetryQueue(
    async attempt => {
      await attempt('failing', failingTask);
      await attempt('healthy', healthyTask);
    },
    () => clock.now,
  );
  return {clock, queue, failingTask, healthyTask};
}

test('the backoff doubles from 2 s up to 2 minutes', async () => {
  const {clock, queue} = createQueueWithFailingItem();
  const delaysS: number[] = [];

  for (let index = 0; index < 8; index++) {
    await queue.run();
    delaysS.push(queue.getRetryDelayMs()! / 1_000);
    clock.now += queue.getRetryDelayMs()!;
  }

  expect(delaysS).toEqual([2, 4, 8, 16, 32, 64, 120, 120]);
});

test('an item that is backing off is skipped while the others run', async () => {
  const {queue, failingTask, healthyTask} = createQueueWithFailingItem();

  await queue.run();
  await queue.run();

  expect([failingTask.mock.calls.length, healthyTask.mock.calls.length]).toEqual([1, 2]);
});

test('resetBackoff makes a failed item due, and its success ends the retries', async () => {
  const {queue, failingTask} = createQueueWithFailingItem();
  await queue.run();
  failingTask.mockResolvedValue(undefined);

  queue.resetBackoff();
  await queue.run();

  expect(queue.getRetryDelayMs()).toBeNull();
  expect(queue.status.getState().failedCount).toBe(0);
});

test('requests made during a pass share one following pass', async () => {
  const {queue, healthyTask} = createQueueWithFailingItem();
  let followingPasses: Promise<void>[] = [];
  healthyTask.mockImplementationOnce(async () => {
    followingPasses = [queue.run(), queue.run()];
  });

  await queue.run();
  await Promise.all(followingPasses);

  expect(healthyTask).toHaveBeenCalledTimes(2);
});
