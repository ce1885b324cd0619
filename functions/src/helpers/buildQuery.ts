import type { Query } from 'firebase-admin/firestore';
import type { QuerySpec } from '../../../domain/queries/querySpec';
import { convertTimestamps } from '../../../domain/time';
import type { Context } from './context';

/** Turns a description from domain/queries into an Admin SDK query. */
export function buildQuery<Data>({ db }: Context, spec: QuerySpec): Query<Data> {
  let query: Query = spec.acrossParents ? db.collectionGroup(spec.from) : db.collection(spec.from);
  for (const [field, operator, value] of spec.where ?? [])
    query = query.where(field, operator, value);
  for (const ordering of spec.orderBy ?? []) query = query.orderBy(...ordering);
  if (spec.startAfter) query = query.startAfter(...spec.startAfter);
  if (spec.limit) query = query.limit(spec.limit);
  return query as Query<Data>;
}

export async function readRows<Data>(query: Query<Data>): Promise<Data[]> {
  return (await query.get()).docs.map(doc => doc.data());
}

/** Rows as domain/ takes them, with times as `Millis`. */
export async function readEntities<Entity>(context: Context, spec: QuerySpec): Promise<Entity[]> {
  return convertTimestamps(await readRows(buildQuery(context, spec))) as Entity[];
}

export async function countRows(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}
