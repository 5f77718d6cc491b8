import { NAME_SUFFIX } from '../authorNames';
import { removeEnclosingMarks } from './quotationMarks';

const MAX_NAME_WORD_COUNT = 8;
const MAX_CASELESS_NAME_LENGTH = 30;
const LOWERCASE_NAME_WORDS = new Set(
  "of the and & de del della der den des di da do dos du la le van von vos à af av ap ben de' zu ten ter y e bin ibn al el proverb saying anonymous unknown author attributed to".split(
    ' ',
  ),
);
const UPPERCASE_LETTER = /\p{Lu}/u;
const CASELESS_START = /^[[(（【]?\p{Lo}/u;
const LOWERCASE_START = /^\p{Ll}/u;
const NON_NAME_PUNCTUATION = /[!?;…。！？“”]/;
/** Closes a quotation that the dash is inside of. A nickname has two marks. */
const UNPAIRED_QUOTATION_MARK = /^[^"]*"$/;
const ABBREVIATED_END = /(?:^|[\s.])(?:\p{Lu}|Jr|Sr|Anon)\.$/u;

const CJK_TITLE = /^([^《『]*)[《『](.+)[》』]$/;
const TITLE_BY_AUTHOR = /^(?:from )?([^,]+|["“].+["”]) by ([^, ]+ [^,]+)$/;
const PARENTHESIZED_TITLE = /^([^,(]+) \((.+)\)$/;
const TRAILING_POSITION =
  /(?:^|,? \(?)((?:pp?\.|pages?|ch\.|chapter|loc\.|location) ?[\divxlc][\d\w–, -]{0,40})\)?$/i;
const YEARS = /^(?:c\. ?)?\d{3,4} ?[-–] ?\d{2,4}$/;

/** The parts of the text after the dash. */
export interface Credit {
  author: string | null;
  title: string | null;
  detail: string | null;
}

/** Splits `Author, Title, p. 12`, `Author (Title)`, `Title by Author` or `作者《书名》`. */
export function parseCredit(text: string): Credit {
  const cjkMatch = CJK_TITLE.exec(text);
  if (cjkMatch) {
    return createCredit(cjkMatch[1]?.replace(/[，,] ?$/, ''), cjkMatch[2]);
  }
  const byMatch = TITLE_BY_AUTHOR.exec(text);
  if (byMatch && isName(byMatch[2] ?? '')) {
    return createCredit(byMatch[2], byMatch[1]);
  }
  const parenthesizedMatch = PARENTHESIZED_TITLE.exec(text);
  if (parenthesizedMatch) {
    return createCredit(parenthesizedMatch[1], parenthesizedMatch[2]);
  }
  const parts = text.split(/[,，]/);
  const namePartCount = NAME_SUFFIX.test(parts[1]?.trim() ?? '') ? 2 : 1;
  const author = parts.slice(0, namePartCount).join(',');
  return createCredit(author, text.slice(author.length + 1));
}

/** Reports whether `text` has the form of a name: few words, each capitalized or a particle. */
export function isName(text: string): boolean {
  if (NON_NAME_PUNCTUATION.test(text) || UNPAIRED_QUOTATION_MARK.test(text)) {
    return false;
  }
  if (CASELESS_START.test(text)) {
    return text.length <= MAX_CASELESS_NAME_LENGTH && !text.endsWith('.');
  }
  const words = text.split(' ');
  return (
    words.length <= MAX_NAME_WORD_COUNT &&
    (UPPERCASE_LETTER.test(text) || /^(?:anonymous|unknown)$/.test(text)) &&
    words.every(
      word =>
        UPPERCASE_LETTER.test(word) ||
        LOWERCASE_NAME_WORDS.has(word) ||
        /^\d/.test(word),
    )
  );
}

/** Reports whether `text` ends in sentence punctuation other than the period of an abbreviation. */
export function endsLikeSentence(text: string): boolean {
  return /[.!?…。！？]$/.test(text) && !ABBREVIATED_END.test(text);
}

export function startsWithLowercase(text: string): boolean {
  return LOWERCASE_START.test(text);
}

function createCredit(rawAuthor = '', rawWork = ''): Credit {
  const name = rawAuthor.trim();
  const author = endsLikeSentence(name) ? name.replace(/\.$/, '') : name;
  const work = rawWork.trim();
  if (YEARS.test(work)) {
    return { author: author || null, title: null, detail: work };
  }
  const position = TRAILING_POSITION.exec(work);
  const title = position ? work.slice(0, position.index) : work;
  return {
    author: author || null,
    title: removeEnclosingMarks(title) ?? (title || null),
    detail: position?.[1] ?? null,
  };
}
