import type { TaskScheduler, ProgressRange } from '../../utils/taskScheduler';

const BATCH_SIZE = 1000;

/** Calls `visitBatch` for consecutive slices of `items`, with a checkpoint before each. */
export async function visitBatches<Item>(
  scheduler: TaskScheduler,
  items: readonly Item[],
  [start, end]: ProgressRange,
  visitBatch: (batch: Item[]) => Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    await scheduler.runCheckpoint(
      start + ((end - start) * offset) / items.length,
    );
    await visitBatch(items.slice(offset, offset + BATCH_SIZE));
  }
}
