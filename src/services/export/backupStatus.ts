import { z } from 'zod';
import {
  selectLastRowId,
  selectStorageTimes,
} from '../../database/exportReader';
import type { ServiceContext } from '../context';
import { defineSetting, readSetting, writeSetting } from '../settings';

const REMINDER_QUOTE_COUNT = 20;
const REMINDER_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** The time of the last export as a library file. The other formats do not restore everything. */
export const LAST_EXPORTED_AT_SETTING = defineSetting(
  'lastExportedAt',
  z.number().nullable(),
  null,
);

/** The reminder considers only the quotes after this row id. A backup or a dismissal advances it. */
export const REMINDER_ROW_ID_SETTING = defineSetting(
  'exportReminderRowId',
  z.number(),
  0,
);

export async function recordBackup(
  context: ServiceContext,
  lastRowId: number,
): Promise<void> {
  await writeSetting(
    context,
    LAST_EXPORTED_AT_SETTING,
    context.clock.getTimestamp(),
  );
  await writeSetting(context, REMINDER_ROW_ID_SETTING, lastRowId);
}

export async function dismissExportReminder(
  context: ServiceContext,
): Promise<void> {
  await writeSetting(
    context,
    REMINDER_ROW_ID_SETTING,
    await selectLastRowId(context.database),
  );
}

/** True once 20 quotes, or any quote for 30 days, have gone without a backup. */
export async function isExportReminderDue({
  database,
  clock,
}: ServiceContext): Promise<boolean> {
  const rowId = await readSetting(database, REMINDER_ROW_ID_SETTING);
  const storageTimes = await selectStorageTimes(
    database,
    rowId,
    REMINDER_QUOTE_COUNT,
  );
  return (
    storageTimes.length >= REMINDER_QUOTE_COUNT ||
    storageTimes.some(
      storedAt => clock.getTimestamp() - storedAt >= REMINDER_AGE_MS,
    )
  );
}
