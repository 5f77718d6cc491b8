import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useCanPin } from '../../hooks/editor/useCanPin';
import type { QuoteForm } from '../../hooks/editor/useQuoteForm';
import { PinLimitError } from '../../services/pinQuote';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';
import { RowError } from './RowError';

interface FlagSwitchesProps {
  form: QuoteForm;
  quoteId: string | undefined;
}

export function FlagSwitches({
  form,
  quoteId,
}: FlagSwitchesProps): ReactElement {
  const { control } = form;
  const favorite = useController({ control, name: 'isFavorite' });
  const pinned = useController({ control, name: 'isPinned' });
  const canPin = useCanPin(quoteId);

  function handlePinnedChange(isPinned: boolean): void {
    if (isPinned && !canPin) {
      form.setError('isPinned', { message: new PinLimitError().message });
    } else {
      pinned.field.onChange(isPinned);
    }
  }

  return (
    <RowGroup>
      <SwitchRow
        label="Favorite"
        isOn={favorite.field.value}
        onChange={favorite.field.onChange}
      />
      <View>
        <SwitchRow
          label="Pinned"
          isOn={pinned.field.value}
          onChange={handlePinnedChange}
        />
        <RowError message={pinned.fieldState.error?.message} />
      </View>
    </RowGroup>
  );
}
