import type { Listing } from '../listing/listing';

export const SORT_ORDERS = ['newest', 'priceLow', 'priceHigh', 'rateLow'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

type SortField = 'publishedAt' | 'price' | 'pricePerSqft';

/** Each ends in price, because Firestore orders by a field that has a range on it anyway. */
export const SORTS: Record<SortOrder, { fields: SortField[]; direction: 'asc' | 'desc' }> = {
  newest: { fields: ['publishedAt', 'price'], direction: 'desc' },
  priceLow: { fields: ['price'], direction: 'asc' },
  priceHigh: { fields: ['price'], direction: 'desc' },
  rateLow: { fields: ['pricePerSqft', 'price'], direction: 'asc' },
};

/** A listing's place in every order. */
export type SearchCursor = Pick<Listing, SortField | 'id'>;

export function cursorAt({ id, publishedAt, price, pricePerSqft }: Listing): SearchCursor {
  return { id, publishedAt, price, pricePerSqft };
}

/** Orders listings exactly as Firestore does, so that several queries can share one cursor. */
export function compareBy(sort: SortOrder): (a: SearchCursor, b: SearchCursor) => number {
  const { fields, direction } = SORTS[sort];
  const sign = direction === 'asc' ? 1 : -1;
  return (a, b) => {
    const field = fields.find(name => a[name] !== b[name]);
    const gap = field
      ? Number(a[field]) - Number(b[field])
      : Number(a.id > b.id) - Number(a.id < b.id);
    return sign * gap;
  };
}
