import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { showErrorToast } from '../../context/toast';
import { updateFormValues } from '../../hooks/editor/useQuoteForm';
import { fillSource, getLibraryWork } from '../../services/editor/sources';
import type { Facet } from '../../types/library';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import type { SuggestingFieldsProps } from './AttributionFields';
import { FieldRow } from './FieldRow';
import { SourceTypeChips } from './SourceTypeChips';
import { SourceSuggestions } from './Suggestions';

export function SourceFields({
  form,
  activeName,
  onActivate,
}: SuggestingFieldsProps): ReactElement {
  const context = useServices();

  function handleTitleChange(): void {
    updateFormValues(form, { externalRef: null });
    onActivate('sourceTitle');
  }

  async function selectSuggestion(facet: Facet): Promise<void> {
    const work = await getLibraryWork(context, facet);
    if (work) {
      updateFormValues(form, fillSource(form.getValues(), work));
    }
    onActivate(null);
  }

  return (
    <View>
      <SectionHeader title="Source" />
      <SourceTypeChips form={form} />
      <RowGroup>
        <FieldRow
          form={form}
          name="sourceTitle"
          nextName="sourceDetail"
          label="Title"
          aria-label="Source title"
          placeholder="Book, article or talk"
          autoCapitalize="words"
          onFocus={() => onActivate('sourceTitle')}
          onChangeText={handleTitleChange}
        >
          {activeName === 'sourceTitle' && (
            <SourceSuggestions
              form={form}
              onSelect={facet => selectSuggestion(facet).catch(showErrorToast)}
            />
          )}
        </FieldRow>
        <FieldRow
          form={form}
          name="sourceDetail"
          nextName="sourceUrl"
          label="Detail"
          aria-label="Source detail"
          placeholder="Page or chapter"
          onFocus={() => onActivate(null)}
        />
        <FieldRow
          form={form}
          name="sourceUrl"
          nextName="notes"
          label="URL"
          aria-label="Source URL"
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onFocus={() => onActivate(null)}
        />
      </RowGroup>
    </View>
  );
}
