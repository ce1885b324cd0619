import type { Page } from './querySpec';

/**
 * Joins a listener's `latest` page to the rows `loaded` so far, both newest first. If they do not
 * overlap, rows may be missing between them, so paging restarts from `latest`.
 */
export function mergeLatestPage<Row extends { id: string }>(
  loaded: Page<Row> | undefined,
  latest: Page<Row>,
): Page<Row> {
  const oldestId = latest.items.at(-1)?.id;
  const overlapIndex = loaded?.items.findIndex(({ id }) => id === oldestId) ?? -1;
  if (!loaded || overlapIndex < 0 || !latest.hasMore) return latest;
  return {
    items: [...latest.items, ...loaded.items.slice(overlapIndex + 1)],
    hasMore: loaded.hasMore,
  };
}
