import { SOURCE_TYPE_LABELS } from '../../constants/labels';
import type { SpreadsheetField } from '../../types/import';
import { SOURCE_TYPES, type SourceType } from '../../types/quote';
import { collapseWhitespace } from '../../utils/text';
import { convertHtmlToText, convertMarkdownToText } from '../markup';
import { joinNotes, SKIP_REASONS, type QuoteDraft } from '../recordCollector';
import { normalizeHeader } from './columns';

const TRUE_VALUE =
  /^(?:yes|y|true|1|x|ja|oui|s[iíì]|wahr|vrai|verdadero|[✓✔☑✅★⭐♥❤]\uFE0F?)$/i;
const WEB_URL = /^https?:\/\/\S+$/i;
const PAGE_NUMBER = /^(?:\d+|[ivxlc]+)(?: ?[-–] ?\d+)?$/i;
/** Readwise also takes tags from a note, where each starts with a period. */
const HEADING_TAG = /^\.*h[1-6]$/i;
const SOURCE_TYPE_BY_NAME = new Map(
  SOURCE_TYPES.map(type => [normalizeHeader(SOURCE_TYPE_LABELS[type]), type]),
);

/** One row. Both functions return the trimmed cell, or an empty string for an absent column. */
export interface RowReader {
  getField(field: SpreadsheetField): string;
  /** `headerName` is in the form that `normalizeHeader` returns. */
  getColumn(headerName: string): string;
}

export interface ConvertedRow {
  draft: QuoteDraft;
  skipReason?: string;
}

export function convertSpreadsheetRow(row: RowReader): ConvertedRow {
  const { getField } = row;
  const typeName = getField('sourceType');
  const isTypeUnknown =
    typeName !== '' && !SOURCE_TYPE_BY_NAME.has(normalizeHeader(typeName));
  const notes = joinNotes([
    getField('notes'),
    isTypeUnknown ? `Source type: ${typeName}` : null,
  ]);
  return {
    draft: {
      text: getField('text'),
      author: getField('author'),
      source: readSpreadsheetSource(row),
      isFavorite: TRUE_VALUE.test(getField('favorite')),
      isPinned: TRUE_VALUE.test(getField('pinned')),
      ...applyTags(splitTags(getField('tags')), notes, getField('category')),
    },
  };
}

export function convertReadwiseRow(row: RowReader): ConvertedRow {
  const { getField } = row;
  const tags = splitTags(getField('tags')).map(tag => tag.replace(/^\./, ''));
  const otherTags = tags.filter(tag => tag.toLowerCase() !== 'favorite');
  const draft: QuoteDraft = {
    text: convertMarkdownToText(getField('text')),
    author: getField('author'),
    source: readReadwiseSource(row),
    isFavorite: otherTags.length < tags.length,
    ...applyTags(otherTags, getField('notes')),
  };
  if (tags.some(tag => tag.toLowerCase() === 'discard')) {
    return { draft, skipReason: 'You discarded it in Readwise.' };
  }
  if ([...tags, getField('notes')].some(tag => HEADING_TAG.test(tag))) {
    return { draft, skipReason: SKIP_REASONS.header };
  }
  if (draft.text.trim() === '' && getField('text') !== '') {
    return { draft, skipReason: 'It is an image without text.' };
  }
  return { draft };
}

export function convertGoodreadsRow({ getField }: RowReader): ConvertedRow {
  const title = collapseWhitespace(convertHtmlToText(getField('sourceTitle')));
  return {
    draft: {
      text: convertHtmlToText(getField('text')),
      author: collapseWhitespace(convertHtmlToText(getField('author'))),
      source: title ? { type: 'book', title } : null,
      ...applyTags(splitTags(getField('tags')), getField('notes')),
    },
  };
}

function splitTags(cell: string): string[] {
  if (cell === '') {
    return [];
  }
  // Scripts write a list of tags as `['a', 'b']`.
  const tagList = cell.startsWith('[') ? cell.replace(/[[\]'"]/g, '') : cell;
  const tags = tagList.split(/[,;]/).map(tag => tag.trim());
  return [...new Set(tags.filter(Boolean))];
}

/** Without a `category` the first tag becomes the category. The other tags join the notes. */
function applyTags(
  tags: readonly string[],
  notes: string | null,
  category = '',
): Pick<QuoteDraft, 'category' | 'notes'> {
  const chosenCategory = category || tags[0];
  const otherTags = tags.filter(tag => tag !== chosenCategory).join(', ');
  return {
    category: chosenCategory,
    notes: otherTags ? joinNotes([notes, `Tags: ${otherTags}`]) : notes,
  };
}

function readSpreadsheetSource(row: RowReader): QuoteDraft['source'] {
  const { getField } = row;
  const typeName = getField('sourceType');
  const titleCell = getField('sourceTitle');
  const isTitleUrl = !typeName && !getField('url') && WEB_URL.test(titleCell);
  const title = isTitleUrl ? '' : titleCell;
  const url = isTitleUrl ? titleCell : getField('url');
  const page = getField('page').replace(/^(\d+)\.0$/, '$1');
  const detail = [
    getField('sourceDetail'),
    PAGE_NUMBER.test(page) ? `Page ${page}` : page,
  ]
    .filter(Boolean)
    .join(', ');
  if (!typeName && !title && !url && !detail) {
    return null;
  }
  const type =
    SOURCE_TYPE_BY_NAME.get(normalizeHeader(typeName)) ??
    inferSourceType(row, url);
  return { type, title, detail, url, externalRef: getField('externalRef') };
}

function inferSourceType(
  { getField, getColumn }: RowReader,
  url: string,
): SourceType {
  if (getColumn('book') || getColumn('booktitle') || getField('page')) {
    return 'book';
  }
  return url ? 'website' : 'other';
}

/** Only the location types `page` and `location` mean something outside Readwise. */
function readReadwiseSource({
  getField,
  getColumn,
}: RowReader): QuoteDraft['source'] {
  const locationType = getColumn('locationtype').toLowerCase();
  const location = getColumn('location');
  const title = getField('sourceTitle');
  let detail = '';
  if (location && locationType === 'page') {
    detail = `Page ${location}`;
  } else if (location && locationType === 'location') {
    detail = `Location ${location}`;
  }
  if (!title && !detail) {
    return null;
  }
  // Offsets come from articles and podcasts as well as from books.
  const isBook = getColumn('amazonbookid') || !locationType.endsWith('offset');
  return {
    type: isBook ? 'book' : 'other',
    title,
    detail,
    url: getField('url'),
  };
}
