import type { Source, SourceType } from '../types/quote';
import { normalizeText } from './decodeText';
import { endsLikeSentence, isName } from './text/credit';
import {
  findDashCredit,
  isCompleteSentence,
  type CreditedPassage,
} from './text/dashCredits';
import { removeEnclosingMarks } from './text/quotationMarks';
import { findReaderCitation } from './text/readerCitations';

const MAX_NAME_LENGTH = 80;
const NAME_AFTER_QUOTATION =
  /["”»]\s+(?:\(([^"”»,()\n]+)\)|(?:by )?([^"”»,()\n]+))$/;
const MAX_URL_LENGTH = 2000;
const TRAILING_URL = /(\n(?:[\w ]{1,30}: ?)?|\s)[<(]?(https?:\/\/[^\s<>]+)>?$/i;

export interface Attribution {
  text: string;
  author: string | null;
  source: Source | null;
}

export interface AttributionOptions {
  /** Accepts weaker evidence, for a list in which most entries have a credit. */
  isCreditExpected?: boolean;
}

/**
 * Splits pasted text into the quote, its author and its source. Returns null when the text has no
 * attribution or an uncertain one, and must stay whole.
 */
export function splitAttribution(
  rawText: string,
  { isCreditExpected = false }: AttributionOptions = {},
): Attribution | null {
  const fullText = normalizeText(rawText).trim();
  const { text, url, isUrlSeparate } = splitTrailingUrl(fullText);

  const citation = findReaderCitation(text);
  if (citation) {
    return createAttribution(citation, 'book', citation.url ?? url);
  }
  const credited =
    findDashCredit(text, isCreditExpected) ?? findNameAfterQuotation(text);
  if (credited) {
    return createAttribution(credited, url ? 'website' : 'other', url);
  }
  if (url && isUrlSeparate) {
    const uncredited = {
      passage: text,
      author: null,
      title: null,
      detail: null,
    };
    return createAttribution(uncredited, 'website', url);
  }
  return null;
}

function splitTrailingUrl(fullText: string): {
  text: string;
  url: string | null;
  /** False for a URL that continues a sentence, as in `Read more at https://…`. */
  isUrlSeparate: boolean;
} {
  const tail = fullText.slice(-MAX_URL_LENGTH);
  const match = tail.includes('://') ? TRAILING_URL.exec(tail) : null;
  if (!match) {
    return { text: fullText, url: null, isUrlSeparate: false };
  }
  const [matchedText, separator = '', rawUrl = ''] = match;
  const text = fullText.slice(0, -matchedText.length).trimEnd();
  const isUrlSeparate =
    separator.startsWith('\n') ||
    isCompleteSentence(text) ||
    removeEnclosingMarks(text) !== null;
  const isParenthesized = matchedText.startsWith(`${separator}(`);
  const url = isParenthesized ? rawUrl.replace(/\)$/, '') : rawUrl;
  return { text, url, isUrlSeparate };
}

/** Without a dash, only a full name after a quotation in marks is a credit. */
function findNameAfterQuotation(text: string): CreditedPassage | null {
  const match = NAME_AFTER_QUOTATION.exec(text.slice(-MAX_NAME_LENGTH));
  if (!match) {
    return null;
  }
  const passage = text.slice(0, 1 - match[0].length);
  const author = match[1] ?? match[2] ?? '';
  const isFullName =
    author.includes(' ') && isName(author) && !endsLikeSentence(author);
  return isFullName && removeEnclosingMarks(passage) !== null
    ? { passage, author, title: null, detail: null }
    : null;
}

function createAttribution(
  { passage, author, title, detail }: CreditedPassage,
  type: SourceType,
  url: string | null,
): Attribution {
  const hasSource = title !== null || detail !== null || url !== null;
  return {
    text: removeEnclosingMarks(passage) ?? passage,
    author,
    source: hasSource ? { type, title, detail, url, externalRef: null } : null,
  };
}
