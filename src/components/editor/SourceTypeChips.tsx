import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { SOURCE_TYPE_LABELS } from '../../constants/labels';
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
  return (
    <ChipRow label="Source type">
      {SOURCE_TYPES.map(type => {
        const isSelected = type === field.value;
        return (
          <Chip
            key={type}
            role="radio"
            label={SOURCE_TYPE_LABELS[type]}
            icon={isSelected ? SOURCE_TYPE_ICONS[type] : undefined}
            isSelected={isSelected}
            onPress={() => field.onChange(isSelected ? null : type)}
          />
        );
      })}
    </ChipRow>
  );
}
