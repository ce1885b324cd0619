import type { Listing } from '../listing/listing';
import { toPage, type Page, type QuerySpec } from '../queries/querySpec';
import { searchQueries, type Search } from '../queries/searchQueries';
import { compareBy, type SearchCursor } from './sortOrders';

export async function searchPage(
  runQuery: (spec: QuerySpec) => Promise<Listing[]>,
  search: Search,
  after: SearchCursor | null,
): Promise<Page<Listing>> {
  // No listing has two of one search's keys, so the queries never overlap.
  const answers = await Promise.all(searchQueries(search, after).map(runQuery));
  return toPage(answers.flat().sort(compareBy(search.sort)));
}
