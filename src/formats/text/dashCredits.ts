import { collapseWhitespace } from '../../utils/text';
import {
  endsLikeSentence,
  isName,
  parseCredit,
  startsWithLowercase,
  type Credit,
} from './credit';
import { removeEnclosingMarks } from './quotationMarks';

/** A dash at the start of a line. It opens a credit, a line of dialogue or a list item. */
export const LEADING_DASH =
  /^[ \t]*(?:[—–―]{1,2}|-{1,3}|~)[ \t]*(?=[^\s—–―-])/m;
/** A single hyphen needs a space or punctuation before it, or it is part of a word. */
const INLINE_DASH = /[—–―]{1,2}|-{2,3}|[\s.!?”"»](?:-{1,3}|~)/g;
const MAX_CREDIT_LENGTH = 400;
const SENTENCE_END = /[.!?…。！？؟।]["”’'»」』)]?$/;
const CJK_LETTER = /[\u3040-\u9FFF]/;

export interface CreditedPassage extends Credit {
  passage: string;
}

interface InlineSplit {
  passage: string;
  dash: string;
  hasSpaceBeforeDash: boolean;
  creditText: string;
}

/** Finds the credit that follows a dash on the last line of `text`. */
export function findDashCredit(
  text: string,
  isCreditExpected: boolean,
): CreditedPassage | null {
  return (
    findCreditLine(text, isCreditExpected) ??
    findInlineCredit(text, isCreditExpected)
  );
}

export function isCompleteSentence(passage: string): boolean {
  return SENTENCE_END.test(passage.slice(-2));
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
  const lastLine = text.slice(searchStart);
  let likelyCredit: CreditedPassage | null = null;
  for (const match of lastLine.matchAll(INLINE_DASH)) {
    const dashEnd = match.index + match[0].length;
    const dashStart = match.index + match[0].search(/[—–―~-]/);
    if (lastLine.slice(0, dashStart).trim() === '') {
      continue;
    }
    const split: InlineSplit = {
      passage: text.slice(0, searchStart + dashStart).trim(),
      dash: lastLine.slice(dashStart, dashEnd),
      hasSpaceBeforeDash: /\s/.test(lastLine.charAt(dashStart - 1)),
      creditText: collapseWhitespace(lastLine.slice(dashEnd)),
    };
    const credit = parseCredit(split.creditText);
    const confidence = rateInlineSplit(split, credit, isCreditExpected);
    if (confidence === 'certain') {
      return { ...credit, passage: split.passage };
    }
    if (confidence === 'likely') {
      likelyCredit ??= { ...credit, passage: split.passage };
    }
  }
  return likelyCredit;
}

function rateInlineSplit(
  { passage, dash, hasSpaceBeforeDash, creditText }: InlineSplit,
  credit: Credit,
  isCreditExpected: boolean,
): 'certain' | 'likely' | 'none' {
  if (creditText === '') {
    return 'none';
  }
  const isQuoted = removeEnclosingMarks(passage) !== null;
  if (!isQuoted && LEADING_DASH.test(passage)) {
    return 'none';
  }
  const isPassageComplete = isQuoted || isCompleteSentence(passage);
  const isPlausible =
    isPlausibleCredit(creditText, credit, isQuoted) &&
    (isQuoted || isCreditExpected || !startsWithLowercase(credit.title ?? ''));
  if (isPassageComplete && isPlausible) {
    return 'certain';
  }
  if (endsLikeSentence(creditText)) {
    return 'none';
  }
  if (isCreditExpected) {
    const isLikely = isPassageComplete
      ? !startsWithLowercase(creditText)
      : isPlausible && (hasSpaceBeforeDash || CJK_LETTER.test(creditText));
    return isLikely ? 'likely' : 'none';
  }
  // Without punctuation before it, a typographic dash usually continues the sentence.
  const isTypedDash = hasSpaceBeforeDash && /[-~]/.test(dash);
  const isFullName = credit.author?.includes(' ');
  return isPlausible && isTypedDash && isFullName ? 'likely' : 'none';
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
