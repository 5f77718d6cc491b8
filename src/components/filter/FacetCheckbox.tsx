import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import type { Facet } from '../../types/library';
import { formatCount, formatNumber } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { getFacetLabel } from './facetLabels';

interface FacetCheckboxProps {
  facet: Facet;
  isChecked: boolean;
  onPress: () => void;
}

export function FacetCheckbox({
  facet,
  isChecked,
  onPress,
}: FacetCheckboxProps): ReactElement {
  const label = getFacetLabel(facet);
  return (
    <Touchable
      role="checkbox"
      aria-label={`${label}, ${formatCount(facet.quoteCount, 'quote')}`}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'primary' : 'textMuted'}
      />
      <AppText numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {formatNumber(facet.quoteCount)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
    paddingHorizontal: 2,
  },
  label: { flex: 1, textAlign: 'left' },
});
