/** Resolves in a new task, so that touches and frames run between the steps of long work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
