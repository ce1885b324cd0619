import { join } from 'node:path';
import { resolveLocality } from '../../domain/localities/search';
import { readJsonLines } from './jsonLines';

/** The fields of `request` that a label with `intent` constrains, in a comparable form. */
export function selectLabelledFields(request, intent) {
  const classification = { lang: request.lang, intent: request.intent };
  if (intent !== 'search') return classification;
  return {
    ...classification,
    mode: request.mode,
    types: request.types.toSorted(),
    bhk: request.bhk.toSorted(),
    minPrice: request.minPrice,
    maxPrice: request.maxPrice,
    // A label may use an alias, such as Hitec City for Hitech City.
    localities: request.localities.map(name => resolveLocality(name)?.name ?? name).sort(),
  };
}

/** Model-written and model-labelled requests. `expect` is the state after the last turn. */
export const readLabelledRequests = () => readJsonLines(join(__dirname, 'requests.jsonl'));
