import type { ReactElement } from 'react';
import { UNKNOWN_AUTHOR_LABEL } from '../../constants/labels';
import {
  updateFormValues,
  type QuoteForm,
} from '../../hooks/editor/useQuoteForm';
import { RowGroup } from '../common/RowGroup';
import { FieldRow, type RowFieldName } from './FieldRow';
import { AuthorSuggestions, CategorySuggestions } from './Suggestions';

export interface SuggestingFieldsProps {
  form: QuoteForm;
  /** The field that shows suggestions. */
  activeName: RowFieldName | null;
  onActivate: (name: RowFieldName | null) => void;
}

export function AttributionFields({
  form,
  activeName,
  onActivate,
}: SuggestingFieldsProps): ReactElement {
  function selectValue(name: 'author' | 'category', value: string): void {
    updateFormValues(form, { [name]: value });
    onActivate(null);
  }

  return (
    <RowGroup>
      <FieldRow
        form={form}
        name="author"
        nextName="category"
        label="Author"
        placeholder={UNKNOWN_AUTHOR_LABEL}
        autoCapitalize="words"
        autoCorrect={false}
        onFocus={() => onActivate('author')}
        onChangeText={() => onActivate('author')}
      >
        {activeName === 'author' && (
          <AuthorSuggestions
            form={form}
            onSelect={({ name }) => selectValue('author', name)}
          />
        )}
      </FieldRow>
      <FieldRow
        form={form}
        name="category"
        nextName="sourceTitle"
        label="Category"
        placeholder="Pick or type one"
        onFocus={() => onActivate(null)}
        onChangeText={() => onActivate('category')}
      >
        <CategorySuggestions
          form={form}
          isFiltered={activeName === 'category'}
          onSelect={category => selectValue('category', category)}
        />
      </FieldRow>
    </RowGroup>
  );
}
