import { useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  RADIUS,
  SHADOWS,
  SPACING,
} from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { showErrorToast, showToast } from '../../context/toast';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useQuoteActions } from '../../hooks/useQuoteActions';
import {
  setQuotesCategory,
  setQuotesFavorite,
} from '../../services/updateQuotes';
import type { Quote } from '../../types/quote';
import { formatCount, formatNumber } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { SetCategorySheet } from './SetCategorySheet';

interface SelectionBarProps {
  selectedQuotes: Quote[];
  bottomInset: number;
  onEnd: () => void;
}

interface SelectionActionProps {
  label: string;
  icon: IconName;
  accessibilityLabel?: string;
  color?: 'primary' | 'danger';
  isDisabled: boolean;
  onPress: () => void;
}

/** The count and the actions of a selection. An action that fails keeps the selection. */
export function SelectionBar({
  selectedQuotes,
  bottomInset,
  onEnd,
}: SelectionBarProps): ReactElement {
  const { colors } = useTheme();
  const context = useServices();
  const { confirmDeletion } = useQuoteActions();
  const categorySheet = useDisclosure();
  const quoteIds = selectedQuotes.map(quote => quote.id);
  const countText = formatCount(quoteIds.length, 'quote');
  const isEmpty = quoteIds.length === 0;
  const areFavorites =
    !isEmpty && selectedQuotes.every(quote => quote.isFavorite);
  const selectedCountText = `${formatNumber(quoteIds.length)} selected`;

  useAnnouncement(selectedCountText);
  // The keyboard of a search would cover the bar.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  function finishAction(action: Promise<void>, message: string): void {
    action.then(() => {
      showToast(message);
      onEnd();
    }, showErrorToast);
  }

  function handleCategoryChoice(categoryName: string | null): void {
    categorySheet.close();
    finishAction(
      setQuotesCategory(context, quoteIds, categoryName),
      categoryName === null
        ? `Category removed from ${countText}`
        : `${countText} moved to ${categoryName}`,
    );
  }

  function handleFavorite(): void {
    context.haptics.playEffect(areFavorites ? 'toggleOff' : 'toggleOn');
    finishAction(
      setQuotesFavorite(context, quoteIds, !areFavorites),
      `${countText} ${areFavorites ? 'removed from' : 'added to'} favorites`,
    );
  }

  async function handleDelete(): Promise<void> {
    if (await confirmDeletion(quoteIds)) {
      onEnd();
    }
  }

  return (
    <View
      role="toolbar"
      aria-label="Selection"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surfaceRaised,
          borderColor: colors.border,
          marginBottom: bottomInset + SPACING.sm,
        },
      ]}
    >
      <IconButton icon="close" label="Cancel selection" onPress={onEnd} />
      <AppText
        variant="labelStrong"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.count}
      >
        {selectedCountText}
      </AppText>
      <SelectionAction
        label="Category"
        accessibilityLabel="Set category"
        icon="tag-outline"
        isDisabled={isEmpty}
        onPress={categorySheet.open}
      />
      <SelectionAction
        label={areFavorites ? 'Unfavorite' : 'Favorite'}
        icon={areFavorites ? 'heart-off-outline' : 'heart-outline'}
        isDisabled={isEmpty}
        onPress={handleFavorite}
      />
      <SelectionAction
        label="Delete"
        icon="trash-can-outline"
        color="danger"
        isDisabled={isEmpty}
        onPress={handleDelete}
      />
      <SetCategorySheet
        isOpen={categorySheet.isOpen}
        onClose={categorySheet.close}
        onChoose={handleCategoryChoice}
      />
    </View>
  );
}

function SelectionAction({
  label,
  icon,
  accessibilityLabel = label,
  color = 'primary',
  isDisabled,
  onPress,
}: SelectionActionProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.action}
    >
      <Icon name={icon} size={22} color={color} />
      <AppText
        variant="small"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: SHADOWS.floating,
  },
  count: { flexGrow: 1, flexShrink: 1 },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 48,
    maxWidth: 88,
    minHeight: 62,
    paddingHorizontal: SPACING.xs,
  },
});
