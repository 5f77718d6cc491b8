import type { ExportedQuote, ExportSerializer } from '../types/import';
import { collapseWhitespace } from '../utils/text';
import { normalizeText } from './decodeText';
import { formatCredit } from './plainText';

const INLINE_SYNTAX = /[\\`*_[\]<>|~$]|&(?=#?\w+;)/g;
const LEADING_BLOCK_MARKER = /^[#+=-]/;
const LEADING_LIST_NUMBER = /^(\d+)([.)])/;
const WEB_URL = /^https?:\/\/[^\s<>]+$/i;
/** Two trailing spaces keep a line break inside a paragraph. */
const HARD_LINE_BREAK = '  \n';

export const markdownSerializer: ExportSerializer = {
  fileExtension: 'md',
  mimeType: 'text/markdown',
  serializeHeader: () => '# Quotes\n',
  serializeQuotes: quotes => quotes.map(serializeQuote).join(''),
  serializeFooter: () => '',
};

function serializeQuote(quote: ExportedQuote): string {
  const credit = escapeLine(collapseWhitespace(formatCredit(quote)));
  const url = quote.source?.url;
  const quoteLines = escapeLines(quote.text);
  if (credit) {
    quoteLines.push(`— ${credit}`);
  }
  if (url) {
    quoteLines.push(formatUrl(url));
  }
  const paragraphs = [
    quoteLines.map(line => `> ${line}`).join(HARD_LINE_BREAK),
    formatField('Category', quote.category),
    formatField('Notes', quote.notes),
    quote.isFavorite && '★ Favorite',
  ];
  return `\n---\n\n${paragraphs.filter(Boolean).join('\n\n')}\n`;
}

function formatUrl(url: string): string {
  return WEB_URL.test(url) ? `<${url}>` : escapeLine(collapseWhitespace(url));
}

function formatField(label: string, value: string | null): string | null {
  return value && `**${label}:** ${escapeLines(value).join(HARD_LINE_BREAK)}`;
}

function escapeLines(text: string): string[] {
  return normalizeText(text).split('\n').map(escapeLine);
}

/** Indentation becomes no-break spaces, because four leading spaces start a code block. */
function escapeLine(line: string): string {
  return line
    .replace(INLINE_SYNTAX, '\\$&')
    .replace(LEADING_BLOCK_MARKER, '\\$&')
    .replace(LEADING_LIST_NUMBER, '$1\\$2')
    .replace(/^[ \t]+/, indentation => '\u00A0'.repeat(indentation.length));
}
