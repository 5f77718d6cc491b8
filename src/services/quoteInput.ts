import { MAX_LENGTH } from '../constants/limits';
import type { QuoteInput, Source } from '../types/quote';
import { UserFacingError } from '../utils/errors';
import { formatNumber } from '../utils/format';
import { collapseWhitespace, exceedsLength } from '../utils/text';

export type LimitedField = keyof typeof MAX_LENGTH;
export type FieldErrors = Partial<Record<LimitedField, string>>;

const FIELD_LABELS: Record<LimitedField, string> = {
  text: 'A quote',
  author: 'An author',
  category: 'A category',
  sourceTitle: 'A title',
  sourceDetail: 'A detail',
  notes: 'Notes',
};

export function createQuoteInput(fields: Partial<QuoteInput>): QuoteInput {
  return {
    text: '',
    author: null,
    category: null,
    source: null,
    notes: null,
    isFavorite: false,
    isPinned: false,
    ...fields,
  };
}

/** Trims every field and turns blank ones into null. Text and notes keep their line breaks. */
export function normalizeQuoteInput(input: QuoteInput): QuoteInput {
  return {
    text: normalizeParagraphs(input.text) ?? '',
    author: normalizeName(input.author),
    category: normalizeName(input.category),
    source: input.source && normalizeSource(input.source),
    notes: normalizeParagraphs(input.notes),
    isFavorite: input.isFavorite,
    isPinned: input.isPinned,
  };
}

export function normalizeName(name: string | null): string | null {
  return (name && collapseWhitespace(name.replaceAll('\0', ''))) || null;
}

/** Returns a message for each field of the normalized `input` that breaks a rule. */
export function findFieldErrors(input: QuoteInput): FieldErrors {
  const values: Record<LimitedField, string | null | undefined> = {
    text: input.text,
    author: input.author,
    category: input.category,
    sourceTitle: input.source?.title,
    sourceDetail: input.source?.detail,
    notes: input.notes,
  };
  const errors: FieldErrors =
    input.text === '' ? { text: 'Quote text is required.' } : {};
  for (const field of Object.keys(values) as LimitedField[]) {
    const message = findLengthError(field, values[field] ?? '');
    if (message !== null) {
      errors[field] = message;
    }
  }
  return errors;
}

export function findLengthError(
  field: LimitedField,
  value: string,
): string | null {
  const maxLength = MAX_LENGTH[field];
  return exceedsLength(value, maxLength)
    ? `${FIELD_LABELS[field]} can be up to ${formatNumber(
        maxLength,
      )} characters.`
    : null;
}

/** Normalizes `input`, and throws the message of its first invalid field. */
export function parseQuoteInput(input: QuoteInput): QuoteInput {
  const normalizedInput = normalizeQuoteInput(input);
  const [message] = Object.values(findFieldErrors(normalizedInput));
  if (message !== undefined) {
    throw new UserFacingError(message);
  }
  return normalizedInput;
}

function normalizeSource(source: Source): Source {
  return {
    type: source.type,
    title: normalizeName(source.title),
    detail: normalizeName(source.detail),
    url: normalizeName(source.url),
    externalRef: normalizeName(source.externalRef),
  };
}

/** Native SQLite bindings end a string at U+0000, so that character is removed. */
function normalizeParagraphs(text: string | null): string | null {
  return text?.replaceAll('\0', '').replace(/\r\n?/g, '\n').trim() || null;
}
