import { BUNDLED_CATALOG } from '../../api/catalog/bundledCatalog';
import type { CatalogSearchResult, CatalogWork } from '../../types/catalog';
import type { Facet } from '../../types/library';
import type { ServiceContext } from '../context';
import { EMPTY_FILTER, searchQuotes } from '../readQuotes';
import type { FormValues } from './formValues';

export function searchCatalog(
  context: ServiceContext,
  searchText: string,
): Promise<CatalogSearchResult> {
  return (context.catalogClient ?? BUNDLED_CATALOG).searchWorks(searchText);
}

/** Returns the work behind a source facet, from its newest quote. Null once it has no quotes. */
export async function getLibraryWork(
  context: ServiceContext,
  { key, name, author }: Facet,
): Promise<CatalogWork | null> {
  const { quotes } = await searchQuotes(
    context,
    {
      searchText: '',
      filter: { ...EMPTY_FILTER, sourceKey: key },
      sort: 'newest',
    },
    { offset: 0, limit: 1 },
  );
  const source = quotes[0]?.source;
  return source && name !== null
    ? {
        title: name,
        author,
        type: source.type,
        externalRef: source.externalRef,
      }
    : null;
}

/** Sets the title and `externalRef` of `work`, and its author and type where those are empty. */
export function fillSource(values: FormValues, work: CatalogWork): FormValues {
  return {
    ...values,
    author: values.author.trim() === '' ? work.author ?? '' : values.author,
    sourceType: values.sourceType ?? work.type,
    sourceTitle: work.title,
    externalRef: work.externalRef,
  };
}
