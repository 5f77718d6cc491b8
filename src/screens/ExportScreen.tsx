import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { ErrorState } from '../components/common/ErrorState';
import { ListRow } from '../components/common/ListRow';
import { LoadingState } from '../components/common/LoadingState';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenScrollView } from '../components/common/ScreenScrollView';
import { SectionHeader } from '../components/common/SectionHeader';
import { ExportFooter } from '../components/export/ExportFooter';
import { EXPORT_FORMAT_TEXTS } from '../components/export/exportFormats';
import { FormatCards } from '../components/export/FormatCards';
import { useLastExportSummary } from '../hooks/useBackupStatus';
import { useLibraryCounts } from '../hooks/useQuotes';
import type { ExportFormat } from '../types/import';
import type { RootScreenProps } from '../types/navigation';
import { formatCount } from '../utils/format';

export function ExportScreen({
  navigation,
}: RootScreenProps<'Export'>): ReactElement {
  const [format, setFormat] = useState<ExportFormat>('json');
  const counts = useLibraryCounts();
  const lastExportSummary = useLastExportSummary();
  const quoteCount = counts.data?.quoteCount ?? 0;
  const { contents, usage } = EXPORT_FORMAT_TEXTS[format];

  if (quoteCount === 0) {
    return (
      <Screen>
        <ScreenHeader title="Export" />
        {counts.isPending && <LoadingState />}
        {counts.isError && (
          <ErrorState error={counts.error} onRetry={counts.refetch} />
        )}
        {counts.isSuccess && (
          <EmptyState
            icon="tray-arrow-up"
            title="Nothing to export yet"
            message="Once you have quotes, this is where you back them up."
          >
            <Button
              label="Add a quote"
              icon="plus"
              onPress={() => navigation.navigate('Editor')}
            />
          </EmptyState>
        )}
      </Screen>
    );
  }

  return (
    <Screen footer={<ExportFooter format={format} />}>
      <ScreenHeader title="Export" />
      <ScreenScrollView>
        <View>
          <SectionHeader title="Format" />
          <FormatCards value={format} onChange={setFormat} />
        </View>
        <View>
          <SectionHeader title="What you get" />
          <RowGroup>
            <ListRow
              icon="format-quote-open"
              title={formatCount(quoteCount, 'quote')}
              subtitle={contents}
            />
            <ListRow icon="file-outline" title="One file" subtitle={usage} />
          </RowGroup>
        </View>
        <View>
          <SectionHeader title="Your backup" />
          <RowGroup>
            <ListRow
              icon="history"
              title={lastExportSummary}
              subtitle="Epigraph stays out of iCloud and Google backups. Keep a Backup file somewhere other than this phone."
            />
          </RowGroup>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
