import { DOCUMENT_ID } from '../../../domain/queries/querySpec';

const ON_ARRAYS = ['array-contains', 'array-contains-any'];
const RANGES = ['<', '<=', '>', '>='];

/**
 * What a query needs, by the rules in Firestore's "Index types" and "Query with range and
 * inequality filters on multiple fields": equalities first in any order, then the orderings, then
 * any other field with a range on it. Equalities alone, or one field alone, need no composite.
 */
export function indexNeeds({ from, acrossParents, where = [], orderBy = [] }) {
  const ordered = orderBy.filter(([field]) => field !== DOCUMENT_ID);
  const lastDirection = ordered.at(-1)?.[1] ?? 'asc';
  const ranged = where
    .filter(
      ([field, operator]) =>
        RANGES.includes(operator) && !ordered.some(([other]) => other === field),
    )
    .map(([field]) => field);
  const tail = [
    ...ordered,
    ...[...new Set(ranged)].sort().map(field => [field, lastDirection]),
  ].map(([fieldPath, direction]) => ({
    fieldPath,
    order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
  }));
  const head = where
    .filter(([field, operator]) => !RANGES.includes(operator) && field !== DOCUMENT_ID)
    .map(([fieldPath, operator]) =>
      ON_ARRAYS.includes(operator)
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: 'ASCENDING' },
    )
    .sort((a, b) => a.fieldPath.localeCompare(b.fieldPath));

  const fields = [...head, ...tail];
  return {
    isComposite: tail.length > 0 && fields.length > 1,
    index: {
      collectionGroup: from.split('/').at(-1),
      queryScope: acrossParents ? 'COLLECTION_GROUP' : 'COLLECTION',
      fields,
    },
  };
}
