import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useWidgetActions } from '../../hooks/useWidget';
import type { WidgetOverview } from '../../services/widget/readWidget';
import { MIN_FAVORITE_POOL_SIZE } from '../../services/widget/rotation';
import type { RotationPool } from '../../types/widgetState';
import { formatCount } from '../../utils/format';
import { collapseWhitespace, truncateText } from '../../utils/text';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { Sheet } from '../common/Sheet';
import { QuotePicker } from './QuotePicker';

interface WidgetModeSectionProps {
  overview: WidgetOverview;
}

const MAX_SUBTITLE_LENGTH = 72;
const POOL_NOTES: Record<RotationPool['kind'], string> = {
  favorites: `With fewer than ${MIN_FAVORITE_POOL_SIZE} favorites, it draws on your whole library.`,
  library: `Once you have ${MIN_FAVORITE_POOL_SIZE} favorites, it draws on those alone.`,
};

export function WidgetModeSection({
  overview: { mode, pool, quote },
}: WidgetModeSectionProps): ReactElement {
  const navigation = useRootNavigation();
  const picker = useDisclosure();
  const { pinQuote, resumeRotation } = useWidgetActions();
  const chosenQuote = mode === 'pinned' ? quote : null;

  async function chooseQuote(quoteId: string): Promise<void> {
    if (await pinQuote(quoteId)) {
      picker.close();
    }
  }

  if (pool.quoteCount === 0) {
    return (
      <RowGroup>
        <ListRow
          icon="plus"
          title="Add your first quote"
          subtitle="It appears on the widget right away"
          trailingIcon="chevron-right"
          onPress={() => navigation.push('Editor')}
        />
      </RowGroup>
    );
  }
  return (
    <View>
      <SectionHeader title="What it shows" />
      <RowGroup role="radiogroup" aria-label="Widget mode">
        <ListRow
          role="radio"
          icon="shuffle-variant"
          title="Rotate daily"
          subtitle={describePool(pool)}
          isChecked={mode === 'rotate'}
          onPress={resumeRotation}
        />
        <ListRow
          role="radio"
          icon="pin-outline"
          title="Pinned quote"
          subtitle="The same one every day"
          isChecked={mode === 'pinned'}
          onPress={picker.open}
        />
      </RowGroup>
      {chosenQuote ? (
        <RowGroup style={styles.chosenQuote}>
          <ListRow
            icon="format-quote-open"
            title="Change the quote"
            subtitle={truncateText(
              collapseWhitespace(chosenQuote.text),
              MAX_SUBTITLE_LENGTH,
            )}
            trailingIcon="chevron-right"
            onPress={picker.open}
          />
        </RowGroup>
      ) : (
        <AppText variant="caption" color="textMuted" style={styles.note}>
          The quote changes at midnight, without opening the app.{' '}
          {POOL_NOTES[pool.kind]}
        </AppText>
      )}
      <Sheet
        title="Choose a quote"
        size="tall"
        isOpen={picker.isOpen}
        onClose={picker.close}
      >
        <QuotePicker
          chosenQuoteId={chosenQuote?.id ?? null}
          onChoose={chooseQuote}
        />
      </Sheet>
    </View>
  );
}

function describePool({ kind, quoteCount }: RotationPool): string {
  if (quoteCount === 1) {
    return 'Once you have a second quote';
  }
  return kind === 'favorites'
    ? `From your ${formatCount(quoteCount, 'favorite')}`
    : `From your library of ${formatCount(quoteCount, 'quote')}`;
}

const styles = StyleSheet.create({
  chosenQuote: { marginTop: 12 },
  note: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
