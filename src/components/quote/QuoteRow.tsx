import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNKNOWN_AUTHOR_LABEL } from '../../constants/labels';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { QuoteInput } from '../../types/quote';
import { createExcerpt } from '../../utils/excerpt';
import type { SearchTerm } from '../../utils/searchQuery';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { HighlightedText, markMatches } from '../search/HighlightedText';
import { MatchExcerpt } from '../search/MatchExcerpt';
import { QuoteText } from './QuoteText';

interface QuoteRowProps {
  quote: QuoteInput;
  /** The text of the tag. Defaults to the category. */
  tagLabel?: string | null;
  /** For a list whose quotes all have the same source. */
  isSourceTitleHidden?: boolean;
  searchTerms?: SearchTerm[];
  /** Without it the row is read-only. */
  onPress?: () => void;
  onLongPress?: () => void;
  /** A `checkbox` or `radio` row shows and reports `isChecked`. */
  role?: 'button' | 'checkbox' | 'radio';
  isChecked?: boolean;
  /** A 44-point control in the bottom corner, outside the row's own touch target. */
  accessory?: ReactNode;
}

interface QuoteRowDetailsProps {
  author: string | null;
  sourceTitle: string | null;
  tagLabel: string | null;
  searchTerms: SearchTerm[] | undefined;
}

const MAX_LINE_COUNT = 5;
const MAX_EXCERPT_LENGTH = 170;
const BORDER_WIDTH = 2;

export function QuoteRow({
  quote,
  tagLabel = quote.category,
  isSourceTitleHidden = false,
  searchTerms,
  onPress,
  onLongPress,
  role = 'button',
  isChecked = false,
  accessory,
}: QuoteRowProps): ReactElement {
  const { colors } = useTheme();
  const isCheckable = role !== 'button';
  const content = (
    <>
      <View style={styles.texts}>
        <QuoteRowText text={quote.text} searchTerms={searchTerms} />
        {searchTerms && quote.notes !== null && (
          <MatchExcerpt
            icon="note-text-outline"
            text={quote.notes}
            searchTerms={searchTerms}
          />
        )}
      </View>
      <View
        style={[
          styles.footer,
          (isCheckable || accessory !== undefined) && styles.besideAccessory,
        ]}
      >
        <QuoteRowDetails
          author={quote.author}
          sourceTitle={isSourceTitleHidden ? null : quote.source?.title ?? null}
          tagLabel={tagLabel}
          searchTerms={searchTerms}
        />
      </View>
    </>
  );
  return (
    <Card
      style={[
        styles.card,
        { borderColor: isChecked ? colors.primary : colors.surface },
      ]}
    >
      {onPress ? (
        <Touchable
          role={role}
          aria-checked={isCheckable ? isChecked : undefined}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={styles.content}
        >
          {content}
          {isCheckable && (
            <View style={styles.accessory}>
              <Icon
                name={isChecked ? 'check-circle' : 'circle-outline'}
                size={22}
                color={isChecked ? 'primary' : 'textMuted'}
              />
            </View>
          )}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {accessory !== undefined && (
        <View style={styles.accessory}>{accessory}</View>
      )}
    </Card>
  );
}

/** A line limit could hide a match, so a text with one is limited by its length instead. */
function QuoteRowText({
  text,
  searchTerms,
}: Pick<QuoteRowProps, 'searchTerms'> & { text: string }): ReactElement {
  const markedText = markMatches(text, searchTerms);
  if (markedText.highlights.length === 0) {
    return <QuoteText text={text} numberOfLines={MAX_LINE_COUNT} />;
  }
  const isLong =
    text.length > MAX_EXCERPT_LENGTH ||
    text.split('\n').length > MAX_LINE_COUNT;
  return (
    <QuoteText text={text}>
      <HighlightedText
        {...(isLong
          ? createExcerpt(markedText, MAX_EXCERPT_LENGTH)
          : markedText)}
      />
    </QuoteText>
  );
}

function QuoteRowDetails({
  author: authorName,
  sourceTitle,
  tagLabel,
  searchTerms,
}: QuoteRowDetailsProps): ReactElement {
  const isLargeText = useIsLargeText();
  const author = markMatches(authorName ?? '', searchTerms);
  const title = markMatches(sourceTitle ?? '', searchTerms);
  const tag = markMatches(tagLabel ?? '', searchTerms);
  const hasMatch = author.highlights.length + title.highlights.length > 0;
  return (
    <View style={isLargeText ? styles.stackedDetails : styles.details}>
      <AppText
        variant="caption"
        color="textMuted"
        numberOfLines={hasMatch ? undefined : 2}
        style={styles.attribution}
      >
        <AppText variant="captionStrong">
          {author.text ? <HighlightedText {...author} /> : UNKNOWN_AUTHOR_LABEL}
        </AppText>
        {title.text !== '' && ' · '}
        <HighlightedText {...title} />
      </AppText>
      {tag.text !== '' && (
        <View style={isLargeText ? styles.stackedTag : styles.tag}>
          <Tag>
            <HighlightedText {...tag} />
          </Tag>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderWidth: BORDER_WIDTH },
  content: {
    paddingHorizontal: SPACING.md - BORDER_WIDTH,
    paddingTop: SPACING.md - BORDER_WIDTH,
    borderRadius: RADIUS.card,
  },
  texts: { gap: SPACING.sm },
  footer: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  besideAccessory: { paddingRight: SPACING.xl },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  stackedDetails: { gap: SPACING.xs },
  // An author in a right-to-left script must not reverse the order of the line.
  attribution: { flexShrink: 1, textAlign: 'left', writingDirection: 'ltr' },
  tag: { maxWidth: '45%' },
  stackedTag: { alignSelf: 'flex-start', maxWidth: '100%' },
  accessory: {
    position: 'absolute',
    right: BORDER_WIDTH,
    bottom: BORDER_WIDTH,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
