const FONT_URLS = import.meta.glob<string>(
  [
    '../../assets/fonts/*.ttf',
    '../../node_modules/@react-native-vector-icons/material-design-icons/fonts/*.ttf',
  ],
  { eager: true, exhaustive: true, query: '?url', import: 'default' },
);

/** Registers each font under its file name, which is its family name on the phone. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS).map(([path, url]) => {
      const family = path.slice(path.lastIndexOf('/') + 1, -'.ttf'.length);
      const font = new FontFace(family, `url("${url}")`);
      document.fonts.add(font);
      return font.load();
    }),
  );
}
