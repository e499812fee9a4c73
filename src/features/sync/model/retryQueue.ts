import {createStore, type StoreApi} from 'zustand/vanilla';

const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 120_000;

/** Runs `task`, unless the item `key` is backing off. Resolves with whether it succeeded. */
export type Attempt = (key: string, task: () => Promise<unknown>) => Promise<boolean>;

export interface QueueStatus {
  isRunning: boolean;
  /** How many items failed in their latest attempt. */
  failedCount: number;
}

export interface RetryQueue {
  status: StoreApi<QueueStatus>;
  /** Runs a pass after the current one, and resolves when it ends. It never rejects. */
  run(): Promise<void>;
  resetBackoff(): void;
  /** Returns the time until a failed item is due, or null when none has failed. */
  getRetryDelayMs(): number | null;
}

interface Failure {
  count: number;
  retryAt: number;
}

/**
 * Repeats `runPass` with an exponential backoff per item, so one failing item delays no other.
 * The items are not kept here: each pass derives them from durable storage.
 */
export function createRetryQueue(
  runPass: (attempt: Attempt) => Promise<void>,
  getTime: () => number,
): RetryQueue {
  const status = createStore<QueueStatus>(() => ({isRunning: false, failedCount: 0}));
  let failures = new Map<string, Failure>();
  let currentPass = Promise.resolve();
  let nextPass: Promise<void> | null = null;

  async function executePass(): Promise<void> {
    const previousFailures = failures;
    failures = new Map();
    status.setState({isRunning: true});
    await runPass(async (key, task) => {
      const failure = previousFailures.get(key);
      if (failure && failure.retryAt > getTime()) {
        failures.set(key, failure);
        return false;
      }
      try {
        await task();
        return true;
      } catch {
        const count = failure?.count ?? 0;
        const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** count, MAX_BACKOFF_MS);
        failures.set(key, {count: count + 1, retryAt: getTime() + backoffMs});
        return false;
      }
    });
    status.setState({isRunning: false, failedCount: failures.size});
  }

  return {
    status,
    run() {
      nextPass ??= currentPass.then(() => {
        nextPass = null;
        currentPass = executePass();
        return currentPass;
      });
      return nextPass;
    },
    resetBackoff: () => failures.clear(),
    getRetryDelayMs() {
      const retryAt = [...failures.values()].reduce(
        (earliest, failure) => Math.min(earliest, failure.retryAt),
        Infinity,
      );
      return failures.size === 0 ? null : Math.max(0, retryAt - getTime());
    },
  };
}
