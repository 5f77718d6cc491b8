import { collapseWhitespace } from '../utils/text';

/** A part of a name that follows a comma without being a given name. */
export const NAME_SUFFIX =
  /^(?:jr|sr|ii|iii|iv|ph\.? ?d|m\.? ?d|esq|inc|ltd|llc)\.?$/i;
const UNKNOWN_AUTHOR =
  /^(?:unknown(?: author)?|unbekannt|desconocido|desconhecido|inconnu(?:\(e\))?|sconosciuto|onbekend|неизвестный|неизвестно|未知|不明)$/i;
const SURNAME_PARTICLE = /^(?:d[aeiou]|del|della|dos|l[ae]|van|von|st\.?) /i;
const TRAILING_INITIAL = / \p{Lu}\.?$/u;
const CONJUNCTION = / (?:and|&) /;
const CJK_LETTER = /[\u3040-\u9FFF\uAC00-\uD7AF]/;

/** Converts `Last, First;Last, First` to `First Last, First Last`. Returns null for no known name. */
export function formatAuthorList(catalogNames: string): string | null {
  const names = catalogNames
    .split(';')
    .map(name => formatAuthorName(collapseWhitespace(name)))
    .filter(name => name !== '' && !UNKNOWN_AUTHOR.test(name));
  return [...new Set(names)].join(', ') || null;
}

function formatAuthorName(name: string): string {
  const parts = name
    .split(',')
    .map(part => part.trim())
    .filter(Boolean);
  const suffixes = parts.filter(part => NAME_SUFFIX.test(part));
  const [surname, givenName, ...otherParts] = parts.filter(
    part => !NAME_SUFFIX.test(part),
  );
  if (
    surname &&
    givenName &&
    otherParts.length === 0 &&
    isInvertedName(surname, givenName)
  ) {
    return [givenName, surname, ...suffixes].join(' ');
  }
  return parts.join(', ');
}

/** Tells `Le Guin, Ursula K.` from two authors, as in `Mary Smith, Tom Jones`. */
function isInvertedName(surname: string, givenName: string): boolean {
  if (CJK_LETTER.test(surname) || CONJUNCTION.test(`${surname} ${givenName}`)) {
    return false;
  }
  return (
    !surname.includes(' ') ||
    !givenName.includes(' ') ||
    SURNAME_PARTICLE.test(surname) ||
    TRAILING_INITIAL.test(givenName)
  );
}
