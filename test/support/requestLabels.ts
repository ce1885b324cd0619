import { join } from 'node:path';
import { readJsonLines } from './jsonLines';

const SEARCH_FIELDS = ['mode', 'types', 'bhk', 'minPrice', 'maxPrice', 'localities'];

/** The fields of `request` that a label with `intent` constrains, with lists sorted. */
export function selectLabelledFields(request, intent) {
  const fields = ['lang', 'intent', ...(intent === 'search' ? SEARCH_FIELDS : [])];
  return Object.fromEntries(
    fields.map(field => [
      field,
      Array.isArray(request[field]) ? request[field].toSorted() : request[field],
    ]),
  );
}

/** Model-written and model-labelled requests. `expect` is the state after the last turn. */
export const readLabelledRequests = () => readJsonLines(join(__dirname, 'requests.jsonl'));
