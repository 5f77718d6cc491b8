import { formatAuthorList } from '../authorNames';
import type { Credit } from './credit';

const MAX_CITATION_LENGTH = 700;

const APPLE_BOOKS_HEADING =
  /\n *(?:Excerpt from|Auszug aus|Extrait de|Fragmento de|Pasaje de|Estratto da|Passi di|Trecho de|Fragment uit|Отрывок из книги|摘录来自|摘錄自|抜粋) ?[:：]?(?=\s)/i;
const COPYRIGHT_NOTICE =
  /copyright|urheberrecht|droits? d.auteur|derechos de autor|direitos autorais|auteursrecht|авторским правом|版权|版權|著作権/i;
const APPLE_BOOKS_ONE_LINE =
  /^(.+?)\.? [“"](.+?)\.?[”"]\.? (?:iBooks|Apple Books)\b/;
const URL_LINE = /^https?:\/\/\S+$/;

const KINDLE_EDITION =
  /\. (?:Kindle[ -](?:Edition|Version|Ausgabe)|(?:Edición de|Édition du|Edição do|Edizione del) Kindle|Kindle ?版本?)\.?$/i;
const KINDLE_POSITION =
  / \(((?:pp?\.|S\.|Kindle[ -](?:Locations?|Position(?:en)?)) ?[\divxlc][^()]*)\)/;
const PUBLICATION_DATE = / \(\d{4}-\d\d-\d\d[^()]*\)$/;
/** A period that follows a whole word or another period, not an initial or a title such as Dr. */
const WORD_PERIOD = /(?:^|\s)(?!(?:\S|Dr|Mr|Mrs|Ms|St|(?:\S\.)+\S)\. )\S+?\. /;
/** The period of the last initial in `Martin, Robert C. Clean Code`. */
const INVERTED_NAME_PERIOD =
  /^[^.]+, (?:[^.,]* )?(?:\p{Lu}\. ?)*\p{Lu}\. (?!\p{Lu}\.|\()/u;
const KINDLE_SHARE = /\s\(from ["“](.+)["”] by (.+)\)$/;

export interface Citation extends Credit {
  /** The text before the citation. */
  passage: string;
  url: string | null;
}

/** Finds the block that Apple Books or a Kindle app appends to copied text. */
export function findReaderCitation(text: string): Citation | null {
  const tailStart = Math.max(0, text.length - MAX_CITATION_LENGTH);
  const tail = text.slice(tailStart);
  const citation =
    findAppleBooksCitation(tail) ??
    findKindleCitation(tail) ??
    findKindleShare(tail);
  if (!citation) {
    return null;
  }
  const passage = (text.slice(0, tailStart) + citation.passage).trim();
  return passage ? { ...citation, passage } : null;
}

function findAppleBooksCitation(text: string): Citation | null {
  const heading = APPLE_BOOKS_HEADING.exec(text);
  if (!heading) {
    return null;
  }
  const passage = text.slice(0, heading.index);
  const lines = text
    .slice(heading.index + heading[0].length)
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
  const url = lines.find(line => URL_LINE.test(line)) ?? null;
  const oneLineMatch = APPLE_BOOKS_ONE_LINE.exec(lines[0] ?? '');
  if (oneLineMatch) {
    const author = formatAuthorList(oneLineMatch[1] ?? '');
    return {
      passage,
      author,
      title: oneLineMatch[2] ?? null,
      detail: null,
      url,
    };
  }

  const creditLines = lines.filter(line => line !== url);
  const hasNotice = COPYRIGHT_NOTICE.test(
    creditLines[creditLines.length - 1] ?? '',
  );
  const [title, author = '', ...otherLines] = hasNotice
    ? creditLines.slice(0, -1)
    : creditLines;
  if (!title || otherLines.length > 0 || (!hasNotice && !author)) {
    return null;
  }
  return {
    passage,
    author: formatAuthorList(author),
    title,
    detail: null,
    url,
  };
}

/** Parses the last line, `Last, First. Title (p. 12). Publisher. Kindle Edition.` */
function findKindleCitation(text: string): Citation | null {
  const lineStart = text.lastIndexOf('\n') + 1;
  const line = text.slice(lineStart).trim();
  const edition = lineStart > 0 ? KINDLE_EDITION.exec(line) : null;
  if (!edition) {
    return null;
  }
  const position = KINDLE_POSITION.exec(line);
  const authorAndWork = line.slice(0, (position ?? edition).index);
  const authorEnd = findAuthorEnd(authorAndWork);
  const author = authorAndWork
    .slice(0, authorEnd)
    .replace(/(\S\S)\. $/, (_, ending: string) => ending)
    .replace(PUBLICATION_DATE, '');
  const work = authorAndWork.slice(authorEnd);
  // Without a position, the publisher is the last sentence.
  const title = position ? work : work.replace(/(\S{3}) ?\. [^.]*\.?$/, '$1');
  return {
    passage: text.slice(0, lineStart),
    author: formatAuthorList(author),
    title: title.trim() || null,
    detail: position?.[1]?.replace(/^Kindle[ -]/, '') ?? null,
    url: null,
  };
}

/** Returns the index at which the title starts, or 0 if the citation has no author. */
function findAuthorEnd(text: string): number {
  const matches = [WORD_PERIOD.exec(text), INVERTED_NAME_PERIOD.exec(text)];
  const ends = matches.flatMap(match =>
    match ? match.index + match[0].length : [],
  );
  return ends.length > 0 ? Math.min(...ends) : 0;
}

function findKindleShare(text: string): Citation | null {
  const match = KINDLE_SHARE.exec(text);
  return (
    match && {
      passage: text.slice(0, match.index),
      author: formatAuthorList(match[2] ?? ''),
      title: match[1] ?? null,
      detail: null,
      url: null,
    }
  );
}
