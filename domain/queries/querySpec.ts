/*
 * Every Firestore query of the app and the server is described as data in this folder. The
 * emulator enforces no indexes, so a test reads these descriptions and checks them itself.
 */

type Value = string | number | boolean | Date | null;

export type Condition =
  | readonly [field: string, operator: '==' | '<' | '<=' | '>' | '>=' | 'array-contains', Value]
  | readonly [field: string, operator: 'in' | 'array-contains-any', readonly Value[]];

export type Ordering = readonly [field: string, direction: 'asc' | 'desc'];

export interface QuerySpec {
  /** A collection's path or, with `acrossParents`, the name of a collection group. */
  from: string;
  acrossParents?: boolean;
  where?: readonly Condition[];
  orderBy?: readonly Ordering[];
  startAfter?: readonly Value[];
  limit?: number;
}

/** Orders by document id, which makes a cursor unique. */
export const DOCUMENT_ID = '__name__';

/** Where a list in time order goes on from. */
export interface TimeCursor {
  at: number;
  id: string;
}

export function inTimeOrder(
  [field, direction]: Ordering,
  after: TimeCursor | null,
): Pick<QuerySpec, 'orderBy' | 'startAfter'> {
  return {
    orderBy: [
      [field, direction],
      [DOCUMENT_ID, direction],
    ],
    startAfter: after ? [new Date(after.at), after.id] : undefined,
  };
}

export const PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  hasMore: boolean;
}

/** Paged queries ask for one row more than a page, which tells whether there is another. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

export const toPage = <Item>(rows: Item[]): Page<Item> => ({
  items: rows.slice(0, PAGE_SIZE),
  hasMore: rows.length > PAGE_SIZE,
});

export const itemsOf = <Item>({ pages }: { pages: Page<Item>[] }): Item[] =>
  pages.flatMap(page => page.items);
