import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { scheduleWidgetRefresh } from '../services/widget/scheduleRefresh';

/** Keeps the widget and Today on the current date. Mount it once. */
export function useWidgetRefresh(): void {
  const context = useServices();
  useEffect(() => scheduleWidgetRefresh(context), [context]);
}
