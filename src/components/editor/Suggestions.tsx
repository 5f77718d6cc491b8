import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { QuoteForm } from '../../hooks/editor/useQuoteForm';
import {
  useSuggestions,
  type Suggestion,
} from '../../hooks/editor/useSuggestions';
import { foldCase } from '../../utils/text';
import { Chip } from '../common/Chip';
import { ChipRow } from './ChipRow';

interface SuggestionsProps {
  form: QuoteForm;
  onSelect: (suggestion: Suggestion) => void;
}

export function AuthorSuggestions({
  form,
  onSelect,
}: SuggestionsProps): ReactElement | null {
  const author = useWatch({ control: form.control, name: 'author' });
  const suggestions = useSuggestions('author', author).filter(
    ({ name }) => name !== author,
  );
  return suggestions.length === 0 ? null : (
    <ChipRow label="Suggested authors">
      {suggestions.map(suggestion => (
        <Chip
          key={suggestion.key}
          label={suggestion.name}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipRow>
  );
}

/** Until a title is typed, these are the sources of the author in the form. */
export function SourceSuggestions({
  form,
  onSelect,
}: SuggestionsProps): ReactElement | null {
  const [title, author] = useWatch({
    control: form.control,
    name: ['sourceTitle', 'author'],
  });
  const suggestions = useSuggestions('source', title || author);
  return suggestions.length === 0 ? null : (
    <ChipRow label="Suggested sources">
      {suggestions.map(suggestion => (
        <Chip
          key={suggestion.key}
          label={
            suggestion.author === null || suggestion.author === author
              ? suggestion.name
              : `${suggestion.name} · ${suggestion.author}`
          }
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ChipRow>
  );
}

interface CategorySuggestionsProps {
  form: QuoteForm;
  /** Narrows the chips to those that match the field. */
  isFiltered: boolean;
  /** Receives an empty string when the selected chip is pressed again. */
  onSelect: (category: string) => void;
}

export function CategorySuggestions({
  form,
  isFiltered,
  onSelect,
}: CategorySuggestionsProps): ReactElement | null {
  const category = useWatch({ control: form.control, name: 'category' });
  const suggestions = useSuggestions('category', isFiltered ? category : '');
  return suggestions.length === 0 ? null : (
    <ChipRow label="Your categories">
      {suggestions.map(({ key, name }) => {
        const isSelected = foldCase(name) === foldCase(category);
        return (
          <Chip
            key={key}
            role="radio"
            label={name}
            isSelected={isSelected}
            onPress={() => onSelect(isSelected ? '' : name)}
          />
        );
      })}
    </ChipRow>
  );
}
