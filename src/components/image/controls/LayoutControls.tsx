import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_SIZE_PERCENT } from '../../../constants/imageOptions';
import { SPACING } from '../../../constants/theme';
import { getTextAlign } from '../../../services/image/textLayout';
import { IMAGE_ALIGNMENTS, type ImageStyle } from '../../../types/image';
import { isRightToLeft } from '../../../utils/text';
import { Chip } from '../../common/Chip';
import { SegmentedControl } from '../../common/SegmentedControl';
import { PercentSlider } from './PercentSlider';

interface LayoutControlsProps {
  imageStyle: ImageStyle;
  quoteText: string;
  sizePercent: number;
  onChange: (changes: Partial<ImageStyle>) => void;
}

const ALIGNMENT_OPTIONS = {
  left: { label: 'Align left', icon: 'format-align-left' },
  center: { label: 'Align center', icon: 'format-align-center' },
  right: { label: 'Align right', icon: 'format-align-right' },
} as const;

export function LayoutControls({
  imageStyle: { alignment, hasAttribution },
  quoteText,
  sizePercent,
  onChange,
}: LayoutControlsProps): ReactElement {
  const segments = IMAGE_ALIGNMENTS.map(value => ({
    value,
    ...ALIGNMENT_OPTIONS[getTextAlign(value, quoteText)],
  }));
  return (
    <>
      <View style={styles.row}>
        <SegmentedControl
          label="Alignment"
          segments={
            isRightToLeft(quoteText) ? [...segments].reverse() : segments
          }
          value={alignment}
          onChange={value => onChange({ alignment: value })}
          style={styles.alignment}
        />
        <Chip
          role="checkbox"
          label="Attribution"
          icon={hasAttribution ? 'check' : 'eye-off-outline'}
          isSelected={hasAttribution}
          onPress={() => onChange({ hasAttribution: !hasAttribution })}
        />
      </View>
      <PercentSlider
        label="Size"
        value={sizePercent}
        minValue={MIN_SIZE_PERCENT}
        maxValue={100}
        onChange={value => onChange({ sizePercent: value })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  // Without a basis, Yoga starts the control at `maxWidth`, which wraps the row.
  alignment: { flexBasis: 144, flexGrow: 1, maxWidth: 240 },
});
