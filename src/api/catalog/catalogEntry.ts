export type CatalogEntry = [
  title: string,
  author: string | null,
  /** Project Gutenberg's ebook number. Set only where its catalog confirms the title and the author. */
  ebookNumber?: number | null,
  /** Other names that a search matches. */
  keywords?: string,
];
