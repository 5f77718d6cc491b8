import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { QUERY_KEYS } from '../context/queryClient';
import { useServices } from '../context/ServicesContext';
import { showErrorToast } from '../context/toast';
import {
  getWidgetOverview,
  type WidgetOverview,
} from '../services/widget/readWidget';
import {
  pinQuoteToWidget,
  refreshWidget,
  resumeRotation,
  showAnotherQuote,
} from '../services/widget/updateWidget';

interface WidgetActions {
  /** Resolves to whether the choice was stored. */
  pinQuote: (quoteId: string) => Promise<boolean>;
  resumeRotation: () => Promise<boolean>;
  showAnotherQuote: () => Promise<boolean>;
  refresh: () => void;
}

export function useWidgetOverview(): UseQueryResult<WidgetOverview> {
  const context = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.widget('overview'),
    queryFn: () => getWidgetOverview(context),
  });
}

/** Describes the widget's mode, for the subtitle of a row. Null while it loads. */
export function useWidgetSummary(): string | null {
  const { data } = useWidgetOverview();
  if (!data) {
    return null;
  }
  return data.mode === 'pinned' ? 'Shows one quote' : 'Rotates daily';
}

/** The functions report their own failures in a toast. */
export function useWidgetActions(): WidgetActions {
  const context = useServices();
  return useMemo(() => {
    async function reportResult(update: Promise<void>): Promise<boolean> {
      try {
        await update;
        context.haptics.playEffect('selection');
        return true;
      } catch (error) {
        showErrorToast(error);
        return false;
      }
    }
    // A screen reader's focus stays on the button, so the new quote would pass unnoticed.
    async function announceShownQuote(): Promise<void> {
      const { quote } = await getWidgetOverview(context);
      if (quote) {
        AccessibilityInfo.announceForAccessibility(quote.text);
      }
    }
    return {
      pinQuote: quoteId => reportResult(pinQuoteToWidget(context, quoteId)),
      resumeRotation: () => reportResult(resumeRotation(context)),
      showAnotherQuote: () =>
        reportResult(showAnotherQuote(context).then(announceShownQuote)),
      refresh: () => refreshWidget(context),
    };
  }, [context]);
}
