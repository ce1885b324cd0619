import { useState } from 'react';
import { mergeLatestPage } from '../../domain/queries/mergePages';
import { toPage, type Page, type QuerySpec } from '../../domain/queries/querySpec';
import {
  useLatestRowsQuery,
  useLazyOlderPageQuery,
  type HistoryRow,
} from '../store/api/historyApi';
import type { Loadable } from './loadable';
import { useToast } from './useToast';

export interface History<Row> {
  query: Loadable;
  /** Newest first. Undefined until the server has answered. */
  rows: Row[] | undefined;
  /** Null when there are no older rows. */
  loadOlder: (() => Promise<void>) | null;
  isLoadingOlder: boolean;
}

/** A live, newest-first query that grows at both ends. `spec` must not change. */
export function useHistory<Row extends HistoryRow>(spec: QuerySpec): History<Row> {
  const toast = useToast();
  const query = useLatestRowsQuery(spec);
  const [readOlderPage, { isFetching }] = useLazyOlderPageQuery();
  const [state, setState] = useState<{ latest?: HistoryRow[]; loaded?: Page<HistoryRow> }>({});
  const { latest, loaded } = state;
  if (query.data && query.data !== latest) {
    setState({ latest: query.data, loaded: mergeLatestPage(loaded, toPage(query.data)) });
  }

  const loadOlder = async (): Promise<void> => {
    const afterId = loaded?.items.at(-1)?.id ?? '';
    const { data: page, error } = await readOlderPage({ spec, afterId });
    if (!page) return toast.failure(error);
    setState(current =>
      current.loaded?.items.at(-1)?.id === afterId
        ? { ...current, loaded: { ...page, items: [...current.loaded.items, ...page.items] } }
        : current,
    );
  };

  return {
    query,
    rows: loaded?.items as Row[] | undefined,
    loadOlder: loaded?.hasMore ? loadOlder : null,
    isLoadingOlder: isFetching,
  };
}
