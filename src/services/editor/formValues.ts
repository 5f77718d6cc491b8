import { z } from 'zod';
import { SOURCE_TYPES, type QuoteInput, type Source } from '../../types/quote';
import { trimToNull } from '../../utils/text';
import {
  findFieldErrors,
  normalizeQuoteInput,
  type FieldErrors,
} from '../quoteInput';

/** The shape only: a draft must also hold values that break the rules of `quoteInput.ts`. */
export const FORM_VALUES_SCHEMA = z.object({
  text: z.string(),
  author: z.string(),
  category: z.string(),
  sourceType: z.enum(SOURCE_TYPES).nullable(),
  sourceTitle: z.string(),
  sourceDetail: z.string(),
  sourceUrl: z.string(),
  externalRef: z.string().nullable(),
  notes: z.string(),
  isFavorite: z.boolean(),
  isPinned: z.boolean(),
});

/** The Editor's fields, exactly as typed. */
export type FormValues = z.infer<typeof FORM_VALUES_SCHEMA>;

export type SourceValues = Pick<
  FormValues,
  'sourceType' | 'sourceTitle' | 'sourceDetail' | 'sourceUrl' | 'externalRef'
>;

export const EMPTY_FORM_VALUES: FormValues = {
  text: '',
  author: '',
  category: '',
  ...toSourceValues(null),
  notes: '',
  isFavorite: false,
  isPinned: false,
};

export function toFormValues(input: QuoteInput): FormValues {
  return {
    text: input.text,
    author: input.author ?? '',
    category: input.category ?? '',
    ...toSourceValues(input.source),
    notes: input.notes ?? '',
    isFavorite: input.isFavorite,
    isPinned: input.isPinned,
  };
}

export function toSourceValues(source: Source | null): SourceValues {
  return {
    sourceType: source?.type ?? null,
    sourceTitle: source?.title ?? '',
    sourceDetail: source?.detail ?? '',
    sourceUrl: source?.url ?? '',
    externalRef: source?.externalRef ?? null,
  };
}

export function toQuoteInput(values: FormValues): QuoteInput {
  return normalizeQuoteInput({
    text: values.text,
    author: values.author,
    category: values.category,
    source: toSource(values),
    notes: values.notes,
    isFavorite: values.isFavorite,
    isPinned: values.isPinned,
  });
}

export function findFormErrors(values: FormValues): FieldErrors {
  return findFieldErrors(toQuoteInput(values));
}

/** Returns the values that "Save and add another" starts from: the same author and source. */
export function getNextQuoteValues(values: FormValues): FormValues {
  return {
    ...values,
    text: '',
    category: '',
    notes: '',
    isFavorite: false,
    isPinned: false,
  };
}

/** A stored source needs a type, so one is inferred when `sourceType` is null. */
function toSource(values: SourceValues): Source | null {
  const title = trimToNull(values.sourceTitle);
  const detail = trimToNull(values.sourceDetail);
  const url = trimToNull(values.sourceUrl);
  if (!values.sourceType && !title && !detail && !url) {
    return null;
  }
  return {
    type: values.sourceType ?? (url ? 'website' : 'other'),
    title,
    detail,
    url,
    externalRef: values.externalRef,
  };
}
