import { inGroups } from '../../../domain/lists';

const CONCURRENCY = 10;

/** Runs `processItem` on every item, a few at a time. One failure stops no other, and is thrown last. */
export async function processEach<Item>(
  items: readonly Item[],
  processItem: (item: Item) => Promise<unknown>,
  concurrency = CONCURRENCY,
): Promise<void> {
  const errors: unknown[] = [];
  for (const group of inGroups(items, concurrency)) {
    await Promise.all(group.map(item => processItem(item).catch(error => errors.push(error))));
  }
  if (errors.length > 0) throw errors[0];
}
