import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UNKNOWN_AUTHOR_LABEL } from '../../constants/labels';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { EarlierDay } from '../../services/widget/readWidget';
import { collapseWhitespace, truncateText } from '../../utils/text';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { formatLocalDate } from './formatLocalDate';

interface EarlierDaysProps {
  days: EarlierDay[];
}

/** Limits what a screen reader announces for a row. */
const MAX_TITLE_LENGTH = 160;

export function EarlierDays({ days }: EarlierDaysProps): ReactElement {
  const navigation = useRootNavigation();
  const isLargeText = useIsLargeText();
  return (
    <View>
      <SectionHeader title="Earlier this week" />
      <RowGroup>
        {days.map(({ date, quote }) => (
          <ListRow
            key={date}
            initials={formatLocalDate(date, 'EEEEEE')}
            title={truncateText(
              collapseWhitespace(quote.text),
              MAX_TITLE_LENGTH,
            )}
            subtitle={`${formatLocalDate(date, 'EEEE')} · ${
              quote.author ?? UNKNOWN_AUTHOR_LABEL
            }`}
            numberOfLines={isLargeText ? 3 : 2}
            onPress={() => navigation.push('Detail', { quoteId: quote.id })}
          />
        ))}
      </RowGroup>
    </View>
  );
}
