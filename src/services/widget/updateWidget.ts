import type { ServiceContext } from '../context';
import { planWidget, type WidgetChange } from './planWidget';
import { createSnapshot, writeSnapshot } from './snapshot';

/** Updates the plan and the snapshot. Never rejects: the next refresh repeats what failed. */
export async function refreshWidget(context: ServiceContext): Promise<void> {
  await updateWidget(context, {}).catch(() => undefined);
}

export function pinQuoteToWidget(
  context: ServiceContext,
  quoteId: string,
): Promise<void> {
  return updateWidget(context, { mode: 'pinned', pinnedQuoteId: quoteId });
}

export function resumeRotation(context: ServiceContext): Promise<void> {
  return updateWidget(context, { mode: 'rotate', pinnedQuoteId: null });
}

export function showAnotherQuote(context: ServiceContext): Promise<void> {
  return updateWidget(context, { currentQuoteId: null });
}

/** Resolves once the plan is stored, without waiting for the native write. */
async function updateWidget(
  context: ServiceContext,
  change: WidgetChange,
): Promise<void> {
  try {
    const snapshot = await context.database
      .transaction()
      .execute(async transaction => {
        const plan = await planWidget(transaction, {
          localDate: context.clock.getLocalDate(),
          randomSource: context.randomSource,
          change,
        });
        return createSnapshot(transaction, plan);
      });
    writeSnapshot(context, snapshot).catch(() => undefined);
  } finally {
    // The date or the shown quote can have changed, also when the plan could not be stored.
    context.events.emit({ topic: 'widget' });
  }
}
