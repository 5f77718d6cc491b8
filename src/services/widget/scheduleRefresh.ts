import type { Unsubscribe } from '../../platform/system';
import type { ServiceContext } from '../context';
import { refreshWidget } from './updateWidget';

const MINUTE_MS = 60_000;

/** Refreshes the widget now, on each return to the foreground, and when the local date changes. */
export function scheduleWidgetRefresh(context: ServiceContext): Unsubscribe {
  const { appLifecycle, clock } = context;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // A timer set for midnight would miss a change of time zone, so this checks at each full minute.
  function scheduleDateCheck(previousDate: string): void {
    timer = setTimeout(() => {
      const localDate = clock.getLocalDate();
      if (localDate !== previousDate) {
        refreshWidget(context);
      }
      scheduleDateCheck(localDate);
    }, MINUTE_MS - (clock.getTimestamp() % MINUTE_MS));
  }

  function handleLifecycleChange(isForeground: boolean): void {
    clearTimeout(timer);
    if (isForeground) {
      refreshWidget(context);
      scheduleDateCheck(clock.getLocalDate());
    }
  }

  handleLifecycleChange(appLifecycle.isForeground());
  const unsubscribe = appLifecycle.subscribe(handleLifecycleChange);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
