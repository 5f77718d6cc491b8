import { decodeHTMLStrict } from 'entities/decode';

const LINK_TARGET = String.raw`\((?:[^()\n]|\([^()\n]{0,200}\)){0,2000}\)`;
const MARKDOWN_IMAGE = new RegExp(String.raw`!\[[^[\]]*\]${LINK_TARGET}`, 'g');
const MARKDOWN_LINK = new RegExp(
  String.raw`\[((?:[^[\]]|\[[^[\]]{0,20}\]){0,2000})\](?=\((?:\w+:|[#/]))${LINK_TARGET}`,
  'g',
);
/** The content has no white space at its ends, so `2 * 3 * 4` is not emphasis. */
const STRONG_ASTERISKS = /\*\*([^\s*](?:[^*]*[^\s*])?)\*\*/g;
const LATIN_LETTER = /[A-Za-z]/;
const STRONG_UNDERSCORES = /__([^\s_](?:[^_]*[^\s_])?)__/g;
/** Single markers also need word boundaries, so `snake_case_name` and `2*3*4` are not emphasis. */
const EMPHASIS_ASTERISKS =
  /(^|[^\w\\])\*([^\s*](?:[^*\n]*[^\s*\\])?)\*(?!\*?[A-Za-z\d])/g;
const EMPHASIS_UNDERSCORES =
  /(^|[^A-Za-z\d\\])_([^\s_](?:[^_\n]*[^\s_\\])?)_(?![A-Za-z\d])/g;
const MARKDOWN_ESCAPE = /\\([\\`*_[\]<>|~$&#+=.)-])/g;

const HTML_LINE_BREAK = / ?<\/?br ?\/?>\n? ?|<\/p>/gi;
const HTML_TAG =
  /<\/?(?:a|b|i|u|s|p|em|strong|span|div|font|sup|sub|small|big|cite|q|blockquote|strike|del|ins|pre|code|center|img|hr|ul|ol|li|h[1-6])(?:\s[^<>]*)?\/?>/gi;

/** Removes images, and replaces emphasis and links with their text. */
export function convertMarkdownToText(markdown: string): string {
  return markdown
    .replace(MARKDOWN_IMAGE, '')
    .replace(MARKDOWN_LINK, '$1')
    .replace(STRONG_ASTERISKS, unwrapStrongText)
    .replace(STRONG_UNDERSCORES, '$1')
    .replace(EMPHASIS_ASTERISKS, '$1$2')
    .replace(EMPHASIS_UNDERSCORES, '$1$2')
    .replace(STRONG_ASTERISKS, unwrapStrongText) // Those that enclosed an emphasis.
    .replace(MARKDOWN_ESCAPE, '$1');
}

/** Converts `<br/>` to a line break, removes formatting tags and decodes entities. */
export function convertHtmlToText(html: string): string {
  return decodeHTMLStrict(
    html.replace(HTML_LINE_BREAK, '\n').replace(HTML_TAG, ''),
  );
}

/** Asterisks that open and close inside words stand for letters, as in `d**n it to h**l`. */
function unwrapStrongText(
  match: string,
  content: string,
  offset: number,
  text: string,
): string {
  const isInsideWords =
    LATIN_LETTER.test(text.charAt(offset - 1)) &&
    LATIN_LETTER.test(text.charAt(offset + match.length));
  return isInsideWords ? match : content;
}
