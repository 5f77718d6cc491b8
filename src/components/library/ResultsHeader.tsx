import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { isFilterActive } from '../../services/libraryFilter';
import type { QuoteQuery } from '../../types/library';
import { formatCount, formatNumber } from '../../utils/format';
import { SectionHeader } from '../common/SectionHeader';

interface ResultsHeaderProps {
  query: QuoteQuery;
  totalCount: number;
  accessory: ReactNode;
}

export function ResultsHeader({
  query,
  totalCount,
  accessory,
}: ResultsHeaderProps): ReactElement {
  const title = formatTitle(query, totalCount);
  const isNarrowed = query.searchText !== '' || isFilterActive(query.filter);
  useAnnouncement(isNarrowed ? title : null);
  return (
    <View style={styles.header}>
      <SectionHeader title={title} accessory={accessory} />
    </View>
  );
}

function formatTitle(query: QuoteQuery, totalCount: number): string {
  if (query.searchText !== '') {
    return formatCount(totalCount, 'match', 'matches');
  }
  return isFilterActive(query.filter)
    ? formatCount(totalCount, 'quote')
    : `All quotes · ${formatNumber(totalCount)}`;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md },
});
