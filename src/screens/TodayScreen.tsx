import type { ReactElement } from 'react';
import { AppText } from '../components/common/AppText';
import { ErrorState } from '../components/common/ErrorState';
import { LoadingState } from '../components/common/LoadingState';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { formatLocalDate } from '../components/today/formatLocalDate';
import { TodayContent } from '../components/today/TodayContent';
import { COMPACT_FONT_SCALE } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useWidgetOverview } from '../hooks/useWidget';

export function TodayScreen(): ReactElement {
  const { data: overview, error, refetch } = useWidgetOverview();
  const datePattern = useIsLargeText() ? 'EEE, MMM d' : 'EEEE, MMMM d';
  return (
    <Screen>
      <TabHeader
        title="Today"
        trailing={
          overview && (
            <AppText
              variant="label"
              color="textMuted"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatLocalDate(overview.localDate, datePattern)}
            </AppText>
          )
        }
      />
      {overview && <TodayContent overview={overview} />}
      {!overview &&
        (error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <LoadingState />
        ))}
    </Screen>
  );
}
