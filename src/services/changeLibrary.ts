import type { Database } from '../database/schema';
import type { ChangeEvent, ServiceContext } from './context';
import { refreshWidget } from './widget/updateWidget';

/**
 * Runs one user action on the library as one transaction, then announces it with `event`. The
 * widget plan follows in its own transaction, so that its failure cannot undo the action.
 */
export async function changeLibrary<Result>(
  context: ServiceContext,
  operation: (transaction: Database) => Promise<Result>,
  event: ChangeEvent = { topic: 'library' },
): Promise<Result> {
  const result = await context.database.transaction().execute(operation);
  context.events.emit(event);
  await refreshWidget(context);
  return result;
}
