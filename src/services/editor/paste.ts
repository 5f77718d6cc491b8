import { splitAttribution, type Attribution } from '../../formats/attribution';
import type { Source, SourceType } from '../../types/quote';
import { foldCase } from '../../utils/text';
import {
  toSourceValues,
  type FormValues,
  type SourceValues,
} from './formValues';

/** The two readings of pasted text that ends in an attribution. */
export interface PasteSplit {
  splitValues: FormValues;
  /** The values from before the paste, with all of the pasted text in the quote. */
  wholeValues: FormValues;
}

export interface PasteResult {
  values: FormValues;
  /** Null when the text stayed whole. */
  split: PasteSplit | null;
}

/** Appends `pastedText` to the quote, and moves its attribution into the author and source fields. */
export function pasteText(values: FormValues, pastedText: string): PasteResult {
  const wholeValues = {
    ...values,
    text: appendLine(values.text, pastedText.trim()),
  };
  const attribution = splitAttribution(pastedText);
  if (attribution === null) {
    return { values: wholeValues, split: null };
  }
  const splitValues = {
    ...values,
    ...mergeSource(values, attribution),
    text: appendLine(values.text, attribution.text),
    author: attribution.author ?? values.author,
  };
  return { values: splitValues, split: { splitValues, wholeValues } };
}

/** Restores each field that still has the value from `split`. A field edited since then is kept. */
export function revertSplit(values: FormValues, split: PasteSplit): FormValues {
  const uneditedEntries = (Object.keys(values) as (keyof FormValues)[])
    .filter(name => values[name] === split.splitValues[name])
    .map(name => [name, split.wholeValues[name]]);
  return { ...values, ...Object.fromEntries(uneditedEntries) };
}

function appendLine(text: string, line: string): string {
  return text.trim() === '' ? line : `${text.trimEnd()}\n${line}`;
}

function mergeSource(
  values: FormValues,
  attribution: Attribution,
): SourceValues {
  const { source } = attribution;
  const base = isAnotherWork(values, attribution)
    ? toSourceValues(null)
    : values;
  return {
    sourceType: chooseSourceType(source, base.sourceType),
    sourceTitle: source?.title ?? base.sourceTitle,
    sourceDetail: source?.detail ?? base.sourceDetail,
    sourceUrl: source?.url ?? base.sourceUrl,
    externalRef: base.externalRef,
  };
}

/** True when the source in `values`, which "Save and add another" keeps, is not that of `attribution`. */
function isAnotherWork(
  values: FormValues,
  { author, source }: Attribution,
): boolean {
  if (source?.title && values.sourceTitle !== '') {
    return foldCase(source.title) !== foldCase(values.sourceTitle);
  }
  // "Thoreau" and "Henry David Thoreau" are one author, and an empty name matches any.
  const pastedAuthor = foldCase(author ?? '');
  const typedAuthor = foldCase(values.author);
  return (
    !pastedAuthor.includes(typedAuthor) && !typedAuthor.includes(pastedAuthor)
  );
}

/** `splitAttribution` reports `other` when the text does not reveal the type. A title then defaults to a book. */
function chooseSourceType(
  source: Source | null,
  selectedType: SourceType | null,
): SourceType | null {
  if (source && source.type !== 'other') {
    return source.type;
  }
  return selectedType ?? (source?.title ? 'book' : null);
}
