import type { SourceType } from './quote';

export interface CatalogWork {
  title: string;
  author: string | null;
  type: SourceType;
  externalRef: string | null;
}

export type CatalogSearchResult =
  | { status: 'success'; works: CatalogWork[] }
  | { status: 'offline' };

export interface CatalogClient {
  /** Finds works by title or author. */
  searchWorks(searchText: string): Promise<CatalogSearchResult>;
}
