import type { UnknownAction } from '@reduxjs/toolkit';
import type { CallInput, CallName, CallResult } from '../../../domain/calls/contract';
import {
  toPage,
  type Page,
  type QuerySpec,
  type TimeCursor,
} from '../../../domain/queries/querySpec';
import { Refusal, type RefusalFacts } from '../../../domain/refusal';
import { callServer } from '../../services/callServer';
import { withDeadline } from '../../services/deadline';
import { readQuery, type Watch } from '../../services/documents';
import { factsOf } from '../../services/refusals';
import type { Services } from '../../services/services';
import { phoneSlice } from '../slices/phoneSlice';
import { api as baseApi } from './api';

interface EndpointApi {
  extra: unknown;
  getState: () => unknown;
}
type Work<Arg, Result> = (services: Services, arg: Arg) => Promise<Result>;
type QueryFn<Arg, Result> = (
  arg: Arg,
  api: EndpointApi,
) => Promise<{ data: Result } | { error: RefusalFacts }>;

// The root state's type is made from the api's, so it cannot be named here.
const isOnline = (state: unknown): boolean =>
  phoneSlice.selectSlice(state as Parameters<typeof phoneSlice.selectSlice>[0]).online;

/** Tried once, and not at all while offline. */
export function writing<Arg, Result>(work: Work<Arg, Result>): QueryFn<Arg, Result> {
  return async (arg, { extra, getState }) => {
    try {
      if (!isOnline(getState())) throw new Refusal('unreachable');
      // RTK Query takes undefined for a missing result.
      return { data: ((await work(extra as Services, arg)) ?? null) as Result };
    } catch (error) {
      return { error: factsOf(error) };
    }
  };
}

/** Tried a second time if the server could not be reached. */
export function reading<Arg, Result>(work: Work<Arg, Result>): QueryFn<Arg, Result> {
  const attempt = writing(work);
  return async (arg, api) => {
    const first = await attempt(arg, api);
    return 'error' in first && first.error.code === 'unreachable' ? attempt(arg, api) : first;
  };
}

export function calling<Name extends CallName>(
  name: Name,
): QueryFn<CallInput<Name>, CallResult<Name>> {
  return writing(({ firebase }, input) => callServer(firebase, name, input));
}

interface CacheEntry<Value> {
  extra: unknown;
  updateCachedData: (recipe: () => Value) => unknown;
  cacheEntryRemoved: Promise<void>;
  getCacheEntry: () => { isError: boolean; endpointName?: string };
  dispatch: (action: UnknownAction) => unknown;
}

interface WatchedEndpoint<Arg, Value> {
  keepUnusedDataFor: number;
  queryFn: QueryFn<Arg, Value>;
  onCacheEntryAdded: (arg: Arg, entry: CacheEntry<Value>) => Promise<void>;
}

function firstValue<Value>(watch: Watch<Value>): Promise<Value> {
  let stop: () => void;
  const first = new Promise<Value>((resolve, reject) => (stop = watch(resolve, reject)));
  return withDeadline(first).finally(() => stop());
}

/**
 * Stays current while a screen uses it, and drops its listener as the screen leaves. Firestore
 * serves the two identical listeners from one subscription.
 */
export function watching<Arg, Value>(
  watchOf: (services: Services, arg: Arg) => Watch<Value>,
): WatchedEndpoint<Arg, Value> {
  return {
    keepUnusedDataFor: 0,
    queryFn: reading((services, arg) => firstValue(watchOf(services, arg))),
    async onCacheEntryAdded(
      arg,
      { extra, dispatch, getCacheEntry, updateCachedData, cacheEntryRemoved },
    ) {
      const storeValue = (value: Value): unknown => {
        const { isError, endpointName } = getCacheEntry();
        if (!isError) return updateCachedData(() => value);
        // An update neither clears an error nor fills an entry that has no data. The base API's type knows no endpoint.
        return dispatch(baseApi.util.upsertQueryEntries([{ endpointName, arg, value } as never]));
      };
      const stop = watchOf(extra as Services, arg)(
        storeValue,
        // `queryFn` reports a refusal. A later one means that the user has signed out.
        () => {},
      );
      await cacheEntryRemoved;
      stop();
    },
  };
}

interface Paging<Item, Cursor> {
  initialPageParam: Cursor | null;
  getNextPageParam: (page: Page<Item>) => Cursor | undefined;
}

export function pagedBy<Item, Cursor>(cursorOf: (last: Item) => Cursor): Paging<Item, Cursor> {
  return {
    initialPageParam: null,
    getNextPageParam({ items, hasMore }) {
      const last = items.at(-1);
      return hasMore && last ? cursorOf(last) : undefined;
    },
  };
}

export function createPageReader<Item>(
  buildSpec: (after: TimeCursor | null) => QuerySpec,
): QueryFn<{ pageParam: TimeCursor | null }, Page<Item>> {
  return reading(async ({ firebase }, { pageParam }) =>
    toPage(await readQuery<Item>(firebase, buildSpec(pageParam))),
  );
}
