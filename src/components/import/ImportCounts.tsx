import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  SPACING,
  type ColorName,
} from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ImportPlan } from '../../types/importPreview';
import { formatNumber } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface ImportCountsProps {
  plan: ImportPlan;
  skippedCount: number;
  onShowSkipped: () => void;
}

interface CountProps {
  value: number;
  label: string;
  color?: ColorName;
  onPress?: () => void;
}

export function ImportCounts({
  plan,
  skippedCount,
  onShowSkipped,
}: ImportCountsProps): ReactElement {
  return (
    <View style={useIsLargeText() ? undefined : styles.row}>
      <Count value={plan.newCount} label="new" color="primary" />
      <Count
        value={plan.duplicateCount + plan.identicalCount}
        label="already here"
      />
      <Count
        value={skippedCount}
        label="left out"
        onPress={skippedCount > 0 ? onShowSkipped : undefined}
      />
    </View>
  );
}

function Count({
  value,
  label,
  color = 'text',
  onPress,
}: CountProps): ReactElement {
  const style = useIsLargeText() ? styles.stackedCount : styles.count;
  const accessibilityLabel = `${formatNumber(value)} ${label}`;
  const content = (
    <>
      <AppText
        variant="display"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatNumber(value)}
      </AppText>
      <View style={styles.label}>
        <AppText variant="caption" color={onPress ? 'primary' : 'textMuted'}>
          {label}
        </AppText>
        {onPress && <Icon name="chevron-right" size={16} color="primary" />}
      </View>
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={accessibilityLabel} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  count: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: SPACING.xs,
  },
  stackedCount: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flexDirection: 'row', flexShrink: 1, alignItems: 'center' },
});
