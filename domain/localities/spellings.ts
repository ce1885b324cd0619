import { LOCALITIES, type Locality } from './localities';
import { consonantsOf, phoneticKey, wordsOf } from './phonetic';

/** One way to write a locality: its name in some language, or an alias. */
export interface Spelling {
  locality: Locality;
  isAlias: boolean;
  letters: string;
  /** A name's letters from each later word on: "hills" for Banjara Hills. */
  tails: string[];
  key: string;
}

function spell(locality: Locality, text: string, isAlias: boolean): Spelling {
  const words = wordsOf(text);
  const tails = isAlias ? [] : words.slice(1).map((_, at) => words.slice(at + 1).join(''));
  return { locality, isAlias, letters: words.join(''), tails, key: phoneticKey(text) };
}

function groupBy(all: Spelling[], labelOf: (one: Spelling) => string): Map<string, Spelling[]> {
  const groups = new Map<string, Spelling[]>();
  for (const spelling of all) {
    const label = labelOf(spelling);
    const group = groups.get(label) ?? [];
    group.push(spelling);
    groups.set(label, group);
  }
  return groups;
}

interface SpellingIndex {
  all: readonly Spelling[];
  byKey: ReadonlyMap<string, readonly Spelling[]>;
  byConsonants: ReadonlyMap<string, readonly Spelling[]>;
  byFirstSound: ReadonlyMap<string, readonly Spelling[]>;
}

let index: SpellingIndex | undefined;

/** Built at first use, to keep it out of the app's start. */
export function spellingIndex(): SpellingIndex {
  if (!index) {
    const all = LOCALITIES.flatMap(locality => [
      ...[locality.name, locality.hi, locality.te].map(name => spell(locality, name, false)),
      ...locality.aliases.map(alias => spell(locality, alias, true)),
    ]);
    index = {
      all,
      byKey: groupBy(all, ({ key }) => key),
      byConsonants: groupBy(all, ({ key }) => consonantsOf(key)),
      byFirstSound: groupBy(all, ({ key }) => key.charAt(0)),
    };
  }
  return index;
}
