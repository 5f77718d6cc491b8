import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import { formatNumber } from '../../utils/format';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ADD_BUTTON_AREA_SIZE } from '../library/AddQuoteButton';

interface CardPagerProps {
  index: number;
  totalCount: number;
  onMoveBy: (stepCount: number) => void;
}

/** Shares its strip with the + button, and keeps the same space free on both sides. */
export function CardPager({
  index,
  totalCount,
  onMoveBy,
}: CardPagerProps): ReactElement {
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label="Previous quote"
        color="textMuted"
        onPress={() => onMoveBy(-1)}
      />
      <AppText
        variant="label"
        color="textMuted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.number}
      >
        {formatNumber(index + 1)} of {formatNumber(totalCount)}
      </AppText>
      <IconButton
        icon="chevron-right"
        label="Next quote"
        color="textMuted"
        onPress={() => onMoveBy(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    height: ADD_BUTTON_AREA_SIZE,
    paddingHorizontal: ADD_BUTTON_AREA_SIZE,
  },
  number: {
    flexShrink: 1,
    minWidth: 72,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
