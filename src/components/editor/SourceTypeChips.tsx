import { useRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import {
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ScrollView,
} from 'react-native';
import { SOURCE_TYPE_LABELS } from '../../constants/labels';
import { SPACING } from '../../constants/theme';
import type { QuoteForm } from '../../hooks/editor/useQuoteForm';
import { SOURCE_TYPES } from '../../types/quote';
import { Chip } from '../common/Chip';
import { SOURCE_TYPE_ICONS } from '../quote/sourceIcons';
import { ChipRow } from './ChipRow';

/** Pressing the selected type clears it. */
export function SourceTypeChips({ form }: { form: QuoteForm }): ReactElement {
  const { field } = useController({
    control: form.control,
    name: 'sourceType',
  });
  const rowRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();

  /** The last chips are off screen on a phone. A chip is laid out again when it gains its icon. */
  function scrollToChip({ x, width }: LayoutRectangle): void {
    const overflow = x + width + SPACING.xl - windowWidth;
    rowRef.current?.scrollTo({ x: Math.max(0, overflow) });
  }

  return (
    <ChipRow ref={rowRef} label="Source type">
      {SOURCE_TYPES.map(type => {
        const isSelected = type === field.value;
        return (
          <View
            key={type}
            onLayout={({ nativeEvent }) =>
              isSelected && scrollToChip(nativeEvent.layout)
            }
          >
            <Chip
              role="radio"
              label={SOURCE_TYPE_LABELS[type]}
              icon={isSelected ? SOURCE_TYPE_ICONS[type] : undefined}
              isSelected={isSelected}
              onPress={() => field.onChange(isSelected ? null : type)}
            />
          </View>
        );
      })}
    </ChipRow>
  );
}
