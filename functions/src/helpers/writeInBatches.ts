import type { Query, WriteBatch } from 'firebase-admin/firestore';
import { inGroups } from '../../../domain/lists';
import type { Context } from './context';

const BATCH_SIZE = 400;

export async function writeInBatches<Item>(
  { db }: Context,
  items: readonly Item[],
  addWrite: (batch: WriteBatch, item: Item) => unknown,
): Promise<void> {
  for (const group of inGroups(items, BATCH_SIZE)) {
    const batch = db.batch();
    for (const item of group) addWrite(batch, item);
    await batch.commit();
  }
}

export async function deleteMatching(context: Context, query: Query): Promise<void> {
  const { docs } = await query.select().get();
  await writeInBatches(context, docs, (batch, { ref }) => batch.delete(ref));
}
