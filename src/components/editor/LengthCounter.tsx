import type { ReactElement } from 'react';
import { MAX_LENGTH } from '../../constants/limits';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import type { LimitedField } from '../../services/quoteInput';
import { formatNumber } from '../../utils/format';
import { countCodePoints } from '../../utils/text';
import { AppText } from '../common/AppText';

interface LengthCounterProps {
  field: LimitedField;
  value: string;
}

export function LengthCounter({
  field,
  value,
}: LengthCounterProps): ReactElement {
  const length = countCodePoints(value.trim());
  const isOverLimit = length > MAX_LENGTH[field];
  return (
    <AppText
      variant={isOverLimit ? 'captionStrong' : 'caption'}
      color={isOverLimit ? 'danger' : 'textMuted'}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {`${formatNumber(length)} / ${formatNumber(MAX_LENGTH[field])}`}
    </AppText>
  );
}
