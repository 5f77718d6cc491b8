import { useQuery } from '@tanstack/react-query';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { QUERY_KEYS } from '../context/queryClient';
import { useServices } from '../context/ServicesContext';
import {
  isExportReminderDue,
  LAST_EXPORTED_AT_SETTING,
  REMINDER_ROW_ID_SETTING,
} from '../services/export/backupStatus';
import { formatCount } from '../utils/format';
import { useSetting } from './useSetting';

/** Returns a line such as "Last exported 3 days ago". */
export function useLastExportSummary(): string {
  const { clock } = useServices();
  const lastExportedAt = useSetting(LAST_EXPORTED_AT_SETTING).value;
  if (lastExportedAt === null) {
    return 'No backup yet';
  }
  const dayCount = differenceInCalendarDays(
    clock.getTimestamp(),
    lastExportedAt,
  );
  return `Last exported ${
    dayCount <= 0 ? 'today' : `${formatCount(dayCount, 'day')} ago`
  }`;
}

export function useIsExportReminderDue(): boolean {
  const context = useServices();
  const reminderRowId = useSetting(REMINDER_ROW_ID_SETTING);
  const { data } = useQuery({
    queryKey: QUERY_KEYS.library(
      'exportReminder',
      reminderRowId.value,
      context.clock.getLocalDate(),
    ),
    queryFn: () => isExportReminderDue(context),
    enabled: reminderRowId.isLoaded,
  });
  return data === true;
}
