import { openDatabase } from '../database/openDatabase';
import type { Database } from '../database/schema';
import type { AppDependencies } from '../platform/dependencies';
import { createEmitter, type Emitter } from '../utils/emitter';

/** Announces a committed change, so that screens reload what depends on it. */
export type ChangeEvent =
  | { topic: 'library' }
  | { topic: 'favorites'; quoteIds: string[]; isFavorite: boolean }
  | { topic: 'setting'; key: string }
  | { topic: 'widget' };

/** The first parameter of every service function. */
export interface ServiceContext extends AppDependencies {
  database: Database;
  events: Emitter<ChangeEvent>;
}

export async function openServiceContext<Dependencies extends AppDependencies>(
  dependencies: Dependencies,
): Promise<Dependencies & ServiceContext> {
  const database = await openDatabase(dependencies.sqlDriver);
  return { ...dependencies, database, events: createEmitter<ChangeEvent>() };
}
