import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SOURCE_TYPE_LABELS,
  UNKNOWN_AUTHOR_LABEL,
} from '../../constants/labels';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { QuoteInput, Source } from '../../types/quote';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Tag } from '../common/Tag';
import { QuoteMark } from '../quote/QuoteMark';
import { QuoteText } from '../quote/QuoteText';
import { SOURCE_TYPE_ICONS } from '../quote/sourceIcons';

interface FullQuoteCardProps {
  quote: QuoteInput;
}

/** A quote that is not stored yet, with every field and nothing shortened. */
export function FullQuoteCard({ quote }: FullQuoteCardProps): ReactElement {
  const { colors } = useTheme();
  const { text, author, category, source, notes } = quote;
  return (
    <>
      <Card style={styles.card}>
        <QuoteMark color={colors.primary} />
        <QuoteText text={text} size="display" />
        <View style={styles.attribution}>
          <AppText variant="heading" style={styles.author}>
            {author ?? UNKNOWN_AUTHOR_LABEL}
          </AppText>
          {category !== null && <Tag>{category}</Tag>}
        </View>
      </Card>
      {(source !== null || notes !== null) && (
        <RowGroup>
          {source !== null && (
            <ListRow
              icon={SOURCE_TYPE_ICONS[source.type]}
              title={source.title ?? SOURCE_TYPE_LABELS[source.type]}
              subtitle={describeSource(source)}
            />
          )}
          {notes !== null && (
            <View style={styles.notes}>
              <AppText variant="overline" color="textMuted">
                Notes
              </AppText>
              <AppText>{notes}</AppText>
            </View>
          )}
        </RowGroup>
      )}
    </>
  );
}

function describeSource({ type, title, detail, url }: Source): string {
  const typeLabel = title === null ? null : SOURCE_TYPE_LABELS[type];
  return [typeLabel, detail, url].filter(Boolean).join(' · ');
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.sheet },
  attribution: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  author: { flexShrink: 1 },
  notes: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
