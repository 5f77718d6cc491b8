import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { showErrorToast } from '../../context/toast';
import { updateFormValues } from '../../hooks/editor/useQuoteForm';
import { useDisclosure } from '../../hooks/useDisclosure';
import { fillSource, getLibraryWork } from '../../services/editor/sources';
import type { CatalogWork } from '../../types/catalog';
import type { Facet } from '../../types/library';
import { Button } from '../common/Button';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import type { SuggestingFieldsProps } from './AttributionFields';
import { FieldRow } from './FieldRow';
import { FindSourceSheet } from './FindSourceSheet';
import { SourceTypeChips } from './SourceTypeChips';
import { SourceSuggestions } from './Suggestions';

export function SourceFields({
  form,
  activeName,
  onActivate,
}: SuggestingFieldsProps): ReactElement {
  const context = useServices();
  const findSourceSheet = useDisclosure();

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

  function selectCatalogWork(work: CatalogWork): void {
    updateFormValues(form, {
      ...fillSource(form.getValues(), work),
      sourceType: work.type,
    });
    onActivate(null);
    findSourceSheet.close();
  }

  return (
    <View>
      <SectionHeader
        title="Source"
        accessory={
          <Button
            label="Find source"
            icon="magnify"
            variant="text"
            size="compact"
            onPress={findSourceSheet.open}
          />
        }
      />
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
      <FindSourceSheet
        isOpen={findSourceSheet.isOpen}
        onClose={findSourceSheet.close}
        initialSearchText={
          form.getValues('author').trim() || form.getValues('sourceTitle')
        }
        onSelect={selectCatalogWork}
      />
    </View>
  );
}
