import {
  collection,
  collectionGroup,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  startAfter,
  where,
  type DocumentSnapshot,
  type Query,
  type Transaction,
  type Unsubscribe,
} from 'firebase/firestore';
import { toPage, type Page, type QuerySpec } from '../../domain/queries/querySpec';
import { convertTimestamps } from '../../domain/time';
import { withDeadline } from './deadline';
import type { Firebase } from './firebase';

/*
 * Offline, Firestore answers from an empty cache as if there were no rows. Everything here takes
 * only the server's answers, so that "unreachable" is never mistaken for "none".
 */

/** Reports a value, then each change of it, until it is stopped. */
export type Watch<Value> = (
  onValue: (value: Value) => void,
  onError: (error: unknown) => void,
) => Unsubscribe;

const entityOf = <Entity>(snapshot: DocumentSnapshot): Entity =>
  convertTimestamps(snapshot.data({ serverTimestamps: 'estimate' }) ?? null) as Entity;

function toQuery({ firestore }: Firebase, spec: QuerySpec): Query {
  return query(
    spec.acrossParents ? collectionGroup(firestore, spec.from) : collection(firestore, spec.from),
    ...(spec.where ?? []).map(([field, operator, value]) => where(field, operator, value)),
    ...(spec.orderBy ?? []).map(ordering => orderBy(...ordering)),
    ...(spec.startAfter ? [startAfter(...spec.startAfter)] : []),
    ...(spec.limit ? [limit(spec.limit)] : []),
  );
}

export async function readDocument<Entity>(
  firebase: Firebase,
  path: string,
): Promise<Entity | null> {
  return entityOf(await withDeadline(getDocFromServer(doc(firebase.firestore, path))));
}

export async function readQuery<Entity>(firebase: Firebase, spec: QuerySpec): Promise<Entity[]> {
  const { docs } = await withDeadline(getDocsFromServer(toQuery(firebase, spec)));
  return docs.map(entityOf<Entity>);
}

/** Ignores `spec.limit`. Firestore bills one read for each 1,000 rows counted. */
export async function countMatches(firebase: Firebase, spec: QuerySpec): Promise<number> {
  return (
    await withDeadline(getCountFromServer(toQuery(firebase, { ...spec, limit: undefined })))
  ).data().count;
}

/** The page after the document `afterId`. Its snapshot is the cursor, since `Millis` drops microseconds. */
export async function readPageAfter<Entity>(
  firebase: Firebase,
  spec: QuerySpec,
  afterId: string,
): Promise<Page<Entity>> {
  const cursor = await withDeadline(getDocFromServer(doc(firebase.firestore, spec.from, afterId)));
  const { docs } = await withDeadline(
    getDocsFromServer(query(toQuery(firebase, spec), startAfter(cursor))),
  );
  return toPage(docs.map(entityOf<Entity>));
}

export function watchDocument<Entity>(firebase: Firebase, path: string): Watch<Entity | null> {
  return (onValue, onError) =>
    onSnapshot(
      doc(firebase.firestore, path),
      { includeMetadataChanges: true },
      snapshot => {
        if (!snapshot.metadata.fromCache) onValue(entityOf(snapshot));
      },
      onError,
    );
}

export function watchQuery<Entity>(firebase: Firebase, spec: QuerySpec): Watch<Entity[]> {
  return (onValue, onError) =>
    onSnapshot(
      toQuery(firebase, spec),
      { includeMetadataChanges: true },
      ({ docs, metadata }) => {
        if (!metadata.fromCache) onValue(docs.map(entityOf<Entity>));
      },
      onError,
    );
}

/**
 * Saves each document of `{path: data}`, and deletes where the data is null. A plain write would
 * wait unseen for the network and land long after it was shown as failed; a transaction fails.
 */
export function writeDocuments(
  { firestore }: Firebase,
  documents: Record<string, object | null>,
): Promise<void> {
  const write = async (transaction: Transaction): Promise<void> => {
    for (const [path, data] of Object.entries(documents)) {
      if (data) transaction.set(doc(firestore, path), data, { merge: true });
      else transaction.delete(doc(firestore, path));
    }
  };
  return withDeadline(runTransaction(firestore, write, { maxAttempts: 1 }));
}

/** An id made on the phone, so that sending a thing again cannot make a second one. */
export const newId = ({ firestore }: Firebase): string => doc(collection(firestore, 'ids')).id;
