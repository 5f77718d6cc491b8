const CLOSING_MARKS: Record<string, string> = {
  '“': '”',
  '"': '"',
  '„': '“',
  '«': '»',
  '»': '«',
  '‘': '’',
  "'": "'",
  '「': '」',
  '『': '』',
  '《': '》',
};

/**
 * Returns `text` without the quotation marks that enclose all of it. Returns null if there are
 * none, as in `“Yes,” he said, “go.”`, whose first mark closes before the end.
 */
export function removeEnclosingMarks(text: string): string | null {
  const openingMark = text.charAt(0);
  const closingMark = CLOSING_MARKS[openingMark];
  if (!closingMark || text.length < 3 || !text.endsWith(closingMark)) {
    return null;
  }
  const content = text.slice(1, -1);
  return closesEarly(content, openingMark, closingMark)
    ? null
    : content.trim() || null;
}

function closesEarly(
  content: string,
  openingMark: string,
  closingMark: string,
): boolean {
  if (closingMark === "'" || closingMark === '’') {
    // Without punctuation before it, the mark is an apostrophe.
    return /[,.!?]['’]\s/.test(content) && !/^[^.!?]*\s['‘]/.test(content);
  }
  const closingIndex = content.indexOf(closingMark);
  if (closingIndex < 0) {
    return false;
  }
  if (openingMark === closingMark) {
    return /[^\s([]/.test(content.charAt(closingIndex - 1));
  }
  return !content.slice(0, closingIndex).includes(openingMark);
}
