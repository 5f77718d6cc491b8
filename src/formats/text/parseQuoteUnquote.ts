import type { ParsedImport } from '../../types/import';
import type { TaskScheduler } from '../../utils/taskScheduler';
import { assertImportRecordCount } from '../importLimits';
import { createRecordCollector, SKIP_REASONS } from '../recordCollector';

const FIELD_SEPARATOR = '||';
const ESCAPE_OR_SEPARATOR = /\\.|\|\|/g;
const ESCAPE = /\\(n|t|[^\w\s])/g;
const ESCAPED_CONTROL_CHARACTERS: Record<string, string> = { n: '\n', t: '\t' };
const HEADER_LINE = /^author ?\|\| ?quot(?:e|ation)$/i;

export function isQuoteUnquoteFile(sample: string): boolean {
  const lines = sample.split('\n').filter(line => line.trim() !== '');
  const recordCount = lines.filter(line =>
    line.includes(FIELD_SEPARATOR),
  ).length;
  return recordCount > 0 && recordCount >= lines.length / 2;
}

/** Parses lines of `Author||Quotation`. `text` has LF line endings. */
export async function parseQuoteUnquote(
  text: string,
  scheduler: TaskScheduler,
): Promise<ParsedImport> {
  const lines = text.split('\n').map(line => line.trim());
  assertImportRecordCount(lines.filter(Boolean).length);

  const collector = createRecordCollector('quoteunquote');
  await scheduler.visitItems(lines, [0, 1], (line, index) => {
    if (line === '') {
      return;
    }
    const separatorIndex = findSeparatorIndex(line);
    if (separatorIndex < 0) {
      const reason = 'This line has no || between the author and the quote.';
      collector.skipRecord(index + 1, reason, { text: line });
    } else if (HEADER_LINE.test(line)) {
      collector.skipRecord(index + 1, SKIP_REASONS.header);
    } else {
      collector.addRecord(index + 1, {
        author: unescapeField(line.slice(0, separatorIndex)),
        text: unescapeField(
          line.slice(separatorIndex + FIELD_SEPARATOR.length),
        ),
      });
    }
  });
  return collector.buildResult();
}

function findSeparatorIndex(line: string): number {
  for (const match of line.matchAll(ESCAPE_OR_SEPARATOR)) {
    if (match[0] === FIELD_SEPARATOR) {
      return match.index;
    }
  }
  return -1;
}

function unescapeField(field: string): string {
  return field.replace(
    ESCAPE,
    (_, character: string) =>
      ESCAPED_CONTROL_CHARACTERS[character] ?? character,
  );
}
