const FONT_URLS = import.meta.glob<string>(
  [
    '../../assets/fonts/*.ttf',
    '../../node_modules/@react-native-vector-icons/material-design-icons/fonts/*.ttf',
  ],
  { eager: true, exhaustive: true, query: '?url', import: 'default' },
);

export async function waitForFonts(targetDocument: Document): Promise<void> {
  await Promise.all(Array.from(targetDocument.fonts, font => font.load()));
}

/**
 * Registers each font under its file name, which is its family name on the phone. A style sheet,
 * unlike a `FontFace`, carries over to the copy of the page that html2canvas lays out.
 */
export function loadFonts(): Promise<void> {
  const rules = Object.entries(FONT_URLS).map(([path, url]) => {
    const family = path.slice(path.lastIndexOf('/') + 1, -'.ttf'.length);
    return `@font-face { font-family: "${family}"; src: url("${url}"); }`;
  });
  const styleSheet = document.createElement('style');
  styleSheet.textContent = rules.join('\n');
  document.head.append(styleSheet);
  return waitForFonts(document);
}
