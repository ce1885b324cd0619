import { distanceKm } from '../geo';
import type { Locality } from './localities';
import { findMentions, type Mention } from './mentions';
import { wordsOf } from './phonetic';

const wordSet = (text: string): ReadonlySet<string> => new Set(wordsOf(text));

const ROADS = wordSet('road rd highway expressway रोड हाईवे రోడ్ రోడ్డు హైవే');
const FILLERS = wordSet(`
  hyderabad hyd telangana india near opp opposite behind beside in at main x cross roads circle
  junction metro station area village vill mandal rural phase sector no nh orr outer ring central
  north south east west district extension flyover railway bus stop
  हैदराबाद तेलंगाना के पास में హైదరాబాద్ తెలంగాణ దగ్గర లో`);
const NAME_ENDINGS = wordSet(`
  nagar colony layout enclave society township hills towers heights residency apartments
  नगर कॉलोनी నగర్ కాలనీ`);

// Half of the city writes it where the other half writes "Hyderabad".
const TWIN_CITY = 'Secunderabad';
const NEIGHBOURS_KM = 6;

const isFiller = (word: string): boolean =>
  FILLERS.has(word) || ROADS.has(word) || /^\p{N}/u.test(word);

/** Drops a half-typed word that adds nothing, as in "Kondapur, Hyder". */
export function withoutUnfinishedFiller(address: string): string {
  return address.replace(/[\p{L}\p{M}]+$/u, last =>
    [...FILLERS, ...ROADS].some(filler => filler.startsWith(last.toLowerCase())) ? '' : last,
  );
}

/** False for a piece of some longer name, such as Ram Nagar in "Sri Ram Nagar". */
function standsAlone({ start, end }: Mention, unknownWords: readonly (string | null)[]): boolean {
  const before = unknownWords[start - 1];
  if (before && !NAME_ENDINGS.has(before)) return false;
  const [after, ...rest] = unknownWords.slice(end);
  return !after || (!NAME_ENDINGS.has(after) && NAME_ENDINGS.has(rest[rest.length - 1] ?? ''));
}

interface Part {
  clues: { place: Mention['place']; isRoad: boolean }[];
  isAllKnown: boolean;
}

function readPart(text: string): Part {
  const words = wordsOf(text);
  const mentions = findMentions(words);
  const unknownWords = words.map((word, at) =>
    isFiller(word) || mentions.some(({ start, end }) => start <= at && at < end) ? null : word,
  );
  return {
    clues: mentions
      .filter(mention => mention.place === 'elsewhere' || standsAlone(mention, unknownWords))
      .map(({ place, end }) => ({ place, isRoad: ROADS.has(words[end] ?? '') })),
    isAllKnown: unknownWords.every(word => word === null),
  };
}

/** The first locality of an address, unless another place in it disagrees. */
export function localityOfAddress(address: string): Locality | null {
  const parts = address.split(/[,;()/\n]/).map(readPart);
  const named: Locality[] = [];
  const roadsTo: Locality[] = [];
  for (const { place, isRoad } of parts.flatMap(({ clues }) => clues)) {
    if (place !== 'elsewhere') (isRoad ? roadsTo : named).push(place);
    else if (!isRoad) return null;
  }

  // "Medchal Road" and the twin city stretch for miles: they cannot place a name we don't know.
  const precise = named.filter(({ name }) => name !== TWIN_CITY);
  const vague = parts.every(({ isAllKnown }) => isAllKnown) ? [...roadsTo, ...named] : [];
  const [first, ...others] = precise.length > 0 ? precise : vague;
  return first && others.every(other => distanceKm(first, other) <= NEIGHBOURS_KM) ? first : null;
}
