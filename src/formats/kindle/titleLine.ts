import { formatAuthorList } from '../authorNames';

/** A trailing group that belongs to the title of a book without an author. */
const TITLE_QUALIFIER = /^[\d\s.,-]+$| edition$/i;

export interface KindleBook {
  /** The whole title line, which identifies the book. */
  titleLine: string;
  title: string;
  author: string | null;
}

/** Splits `Title (Series) (Author)` at the last balanced group of parentheses. */
export function parseTitleLine(titleLine: string): KindleBook {
  const groupStart = findLastGroupStart(titleLine);
  const group = titleLine.slice(groupStart + 1, -1);
  if (groupStart <= 0 || TITLE_QUALIFIER.test(group)) {
    return { titleLine, title: titleLine, author: null };
  }
  return {
    titleLine,
    title: titleLine.slice(0, groupStart).trim(),
    author: formatAuthorList(group),
  };
}

function findLastGroupStart(line: string): number {
  if (!line.endsWith(')')) {
    return -1;
  }
  let depth = 0;
  for (let index = line.length - 1; index >= 0; index -= 1) {
    if (line[index] === ')') {
      depth += 1;
    } else if (line[index] === '(') {
      depth -= 1;
    }
    if (depth === 0) {
      return index;
    }
  }
  return -1;
}
