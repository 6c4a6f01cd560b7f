/** Runs tasks of one name one at a time. */
export type Lock = <Result>(name: string, task: () => Promise<Result>) => Promise<Result>;

/** A Lock for one process. */
export function createLocalLock(): Lock {
  const tails = new Map<string, Promise<unknown>>();
  return (name, task) => {
    const result = (tails.get(name) ?? Promise.resolve()).then(task);
    tails.set(name, result.catch(ignore));
    return result;
  };
}

/** For a failure that a later attempt makes good, and that nobody is waiting to hear of. */
export function ignore(): void {}

/** Works through the items a few at a time. After a failure none is started, and it rejects. */
export async function forEachInParallel<Item>(
  items: Item[],
  width: number,
  task: (item: Item) => Promise<void>,
): Promise<void> {
  const failures: unknown[] = [];
  let next = 0;
  async function work() {
    while (next < items.length && failures.length === 0) {
      await task(items[next++]!).catch((error: unknown) => failures.push(error));
    }
  }
  await Promise.all(Array.from({ length: width }, work));
  if (failures.length > 0) throw failures[0];
}

/** Calls made while the task runs share one further run, which starts when it has ended. */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  let latest = Promise.resolve();
  let isQueued = false;
  return () => {
    if (isQueued) return latest;
    isQueued = true;
    latest = latest.catch(ignore).then(() => {
      isQueued = false;
      return task();
    });
    return latest;
  };
}
