import type { ReactElement } from 'react';
import { ErrorState } from '../components/common/ErrorState';
import { LoadingState } from '../components/common/LoadingState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { WidgetInstructions } from '../components/widget/WidgetInstructions';
import { WidgetModeSection } from '../components/widget/WidgetModeSection';
import { WidgetPreview } from '../components/widget/WidgetPreview';
import { useWidgetOverview } from '../hooks/useWidget';

export function WidgetSettingsScreen(): ReactElement {
  const { data: overview, error, refetch } = useWidgetOverview();
  return (
    <Screen>
      <ScreenHeader title="Widget" />
      {overview && (
        <ScreenScrollView>
          <WidgetPreview quote={overview.quote} />
          <WidgetModeSection overview={overview} />
          <WidgetInstructions />
        </ScreenScrollView>
      )}
      {!overview &&
        (error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <LoadingState />
        ))}
    </Screen>
  );
}
