const YIELD_INTERVAL_MS = 40;
const ITEMS_PER_CHECKPOINT = 100;

export interface TaskOptions {
  /** Receives the completed fraction of the task, from 0 to 1, never decreasing. */
  onProgress?: (fraction: number) => void;
  /** Aborting rejects the task with `TaskCancelledError`. */
  signal?: AbortSignal;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('The task was cancelled through options.signal.');
  }
}

/** The fractions of the whole task at which one of its passes starts and ends. */
export type ProgressRange = readonly [start: number, end: number];

/** Keeps the interface responsive during a long task on the JavaScript thread. */
export interface TaskScheduler {
  /** Reports `fraction` and yields to the event loop if `YIELD_INTERVAL_MS` has elapsed. */
  runCheckpoint(fraction: number): Promise<void>;
  /** Calls `visitItem` for each item in order, with checkpoints between batches. */
  visitItems<Item>(
    items: readonly Item[],
    range: ProgressRange,
    visitItem: (item: Item, index: number) => void,
  ): Promise<void>;
}

export function createTaskScheduler({
  onProgress,
  signal,
}: TaskOptions): TaskScheduler {
  let lastYieldTime = Date.now();
  let reportedFraction = 0;

  async function runCheckpoint(fraction: number): Promise<void> {
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      reportedFraction = Math.max(reportedFraction, fraction);
      onProgress?.(reportedFraction);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    if (signal?.aborted) {
      throw new TaskCancelledError();
    }
  }

  async function visitItems<Item>(
    items: readonly Item[],
    [start, end]: ProgressRange,
    visitItem: (item: Item, index: number) => void,
  ): Promise<void> {
    for (
      let offset = 0;
      offset < items.length;
      offset += ITEMS_PER_CHECKPOINT
    ) {
      await runCheckpoint(start + ((end - start) * offset) / items.length);
      items
        .slice(offset, offset + ITEMS_PER_CHECKPOINT)
        .forEach((item, index) => visitItem(item, offset + index));
    }
  }

  return { runCheckpoint, visitItems };
}
