import { open } from '@op-engineering/op-sqlite';
import type { SqlDriver, SqlRow } from '../storage';
import { getAppDirectory } from './storePaths';

export const sqlDriver: SqlDriver = {
  async open() {
    const database = open({
      name: 'epigraph.sqlite',
      location: `${getAppDirectory()}/database`,
    });
    return {
      async execute(sql, parameters) {
        // op-sqlite binds an integer beyond 32 bits as REAL, which an INTEGER column converts back.
        const { rows } = await database.execute(sql, [...parameters]);
        // The schema has no BLOB column, so every value is a SqlValue.
        return rows as SqlRow[];
      },
      close: () => database.closeAsync(),
    };
  },
};
