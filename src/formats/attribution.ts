import type { Source, SourceType } from '../types/quote';
import { collapseWhitespace } from '../utils/text';
import { normalizeText } from './decodeText';
import {
  endsLikeSentence,
  isName,
  parseCredit,
  startsWithLowercase,
  type Credit,
} from './text/credit';
import { removeEnclosingMarks } from './text/quotationMarks';
import { findReaderCitation } from './text/readerCitations';

/** A dash at the start of a line. It opens a credit, a line of dialogue or a list item. */
export const LEADING_DASH =
  /^[ \t]*(?:[—–―]{1,2}|-{1,3}|~)[ \t]*(?=[^\s—–―-])/m;
/** A single hyphen needs a space or punctuation before it, or it is part of a word. */
const INLINE_DASH = /[—–―]{1,2}|-{2,3}|\s[-~]|[.!?”"»]-/g;
const MAX_CREDIT_LENGTH = 400;
const MAX_URL_LENGTH = 2000;
const TRAILING_URL = /(\n(?:[\w ]{1,30}: ?)?|\s)[<(]?(https?:\/\/[^\s<>]+)>?$/i;
const SENTENCE_END = /[.!?…。！？؟।]["”’'»」』)]?$/;
const CJK_LETTER = /[\u3040-\u9FFF]/;

export interface Attribution {
  text: string;
  author: string | null;
  source: Source | null;
}

export interface AttributionOptions {
  /** Accepts weaker evidence, for a list in which most entries have a credit. */
  isCreditExpected?: boolean;
}

interface CreditedPassage extends Credit {
  passage: string;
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
    findCreditLine(text, isCreditExpected) ??
    findInlineCredit(text, isCreditExpected);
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
    SENTENCE_END.test(text.slice(-2)) ||
    removeEnclosingMarks(text) !== null;
  const isParenthesized = matchedText.startsWith(`${separator}(`);
  const url = isParenthesized ? rawUrl.replace(/\)$/, '') : rawUrl;
  return { text, url, isUrlSeparate };
}

/** Finds a credit that is the whole last line. */
function findCreditLine(
  text: string,
  isCreditExpected: boolean,
): CreditedPassage | null {
  const lineStart = text.lastIndexOf('\n') + 1;
  const line = text.slice(lineStart);
  if (
    lineStart === 0 ||
    line.length > MAX_CREDIT_LENGTH ||
    !LEADING_DASH.test(line)
  ) {
    return null;
  }
  const passage = text.slice(0, lineStart).trim();
  const creditText = collapseWhitespace(line.replace(LEADING_DASH, ''));
  const credit = parseCredit(creditText);
  const isQuoted = removeEnclosingMarks(passage) !== null;
  const isDialogueOrList = LEADING_DASH.test(passage) || passage.endsWith(':');
  const isPlausible = isPlausibleCredit(creditText, credit, isQuoted);
  const isAccepted = isCreditExpected
    ? isPlausible || !(isDialogueOrList || endsLikeSentence(creditText))
    : isPlausible && (isQuoted || !isDialogueOrList);
  return isAccepted ? { ...credit, passage } : null;
}

/** Finds a credit after a dash on the last line. A title can contain dashes, so the first one wins. */
function findInlineCredit(
  text: string,
  isCreditExpected: boolean,
): CreditedPassage | null {
  const searchStart = Math.max(
    text.lastIndexOf('\n') + 1,
    text.length - MAX_CREDIT_LENGTH,
  );
  const candidates: CreditedPassage[] = [];
  for (const match of text.slice(searchStart).matchAll(INLINE_DASH)) {
    const dashEnd = searchStart + match.index + match[0].length;
    const dash = match[0].replace(/^[.!?”"»]/, '');
    const rawPassage = text.slice(0, dashEnd - dash.length);
    const passage = rawPassage.trim();
    const creditText = collapseWhitespace(text.slice(dashEnd));
    const credit = parseCredit(creditText);
    const isQuoted = removeEnclosingMarks(passage) !== null;
    if (
      text.slice(searchStart, rawPassage.length).trim() === '' ||
      !isPlausibleCredit(creditText, credit, isQuoted) ||
      (!isQuoted && startsWithLowercase(credit.title ?? ''))
    ) {
      continue;
    }
    const isDialogue = LEADING_DASH.test(passage);
    if (isQuoted || (!isDialogue && SENTENCE_END.test(passage.slice(-2)))) {
      return { ...credit, passage };
    }
    // Without punctuation before it, a typographic dash usually continues the sentence.
    const isSpaced = /\s/.test(rawPassage.slice(-1) + dash);
    const isAccepted = isCreditExpected
      ? isSpaced || CJK_LETTER.test(creditText)
      : isSpaced && /[-~]/.test(dash) && credit.author?.includes(' ');
    if (isAccepted && !isDialogue && !endsLikeSentence(creditText)) {
      candidates.push({ ...credit, passage });
    }
  }
  return candidates[0] ?? null;
}

/** Unless the passage is in quotation marks, `Nobody.` or `Well, I did.` is more of the passage. */
function isPlausibleCredit(
  creditText: string,
  { author, title }: Credit,
  isQuoted: boolean,
): boolean {
  if (author === null) {
    return title !== null && !creditText.startsWith(',');
  }
  if (!isName(author)) {
    return false;
  }
  const isFullName = author.includes(' ');
  return isQuoted || isFullName || !endsLikeSentence(creditText);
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
