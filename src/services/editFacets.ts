import {
  replaceCategory,
  updateAuthorName,
  updateCategoryName,
  updateSourceTitle,
} from '../database/facetWriter';
import type { Facet, FacetKind } from '../types/library';
import { UserFacingError } from '../utils/errors';
import { changeLibrary } from './changeLibrary';
import type { ServiceContext } from './context';
import {
  findLengthError,
  normalizeName,
  type LimitedField,
} from './quoteInput';
import { findFacet } from './readFacets';

const LIMITED_FIELDS: Record<FacetKind, LimitedField> = {
  author: 'author',
  category: 'category',
  source: 'sourceTitle',
};

/** Returns the other facet that `facet` would merge into if it were renamed to `newName`. */
export async function findMergeTarget(
  context: ServiceContext,
  facet: Facet,
  newName: string,
): Promise<Facet | null> {
  const target = await findFacet(context, {
    ...facet,
    name: parseFacetName(facet.kind, newName),
  });
  return target?.key === facet.key ? null : target;
}

/** Renames `facet` on all of its quotes. When the name exists, they join it and take its spelling. */
export function renameFacet(
  context: ServiceContext,
  facet: Facet,
  newName: string,
): Promise<void> {
  const timestamp = context.clock.getTimestamp();
  return changeLibrary(context, async transaction => {
    const target = await findMergeTarget(
      { ...context, database: transaction },
      facet,
      newName,
    );
    const name = target?.name ?? parseFacetName(facet.kind, newName);
    switch (facet.kind) {
      case 'author':
        return updateAuthorName(transaction, facet.key, name, timestamp);
      case 'source':
        return updateSourceTitle(transaction, facet.key, name, timestamp);
      case 'category':
        return target
          ? replaceCategory(
              transaction,
              facet.key,
              { id: target.key, name },
              timestamp,
            )
          : updateCategoryName(transaction, facet.key, name);
    }
  });
}

/** Its quotes stay, with no category. */
export function deleteCategory(
  context: ServiceContext,
  categoryId: string,
): Promise<void> {
  return changeLibrary(context, transaction =>
    replaceCategory(
      transaction,
      categoryId,
      null,
      context.clock.getTimestamp(),
    ),
  );
}

function parseFacetName(kind: FacetKind, text: string): string {
  const name = normalizeName(text);
  if (name === null) {
    throw new UserFacingError('Enter a name.');
  }
  const lengthError = findLengthError(LIMITED_FIELDS[kind], name);
  if (lengthError !== null) {
    throw new UserFacingError(lengthError);
  }
  return name;
}
