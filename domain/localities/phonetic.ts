import { romanize } from './romanize';

/** Lower-case words in any script, without punctuation, Latin accents or invisible joiners. */
export function wordsOf(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]|\p{Cf}/gu, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

// Applied in order. A capital C stands for the sound of "ch".
const SAME_SOUNDS: readonly (readonly [RegExp, string])[] = [
  [/c*ch/g, 'C'],
  [/c(?=[eiy])/g, 's'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/z/g, 'j'],
  [/f/g, 'p'],
  [/([^aeiou])h+/g, '$1'],
  [/(?!^)h(?![aeiouy])/g, ''],
  [/ee|y/g, 'i'],
  [/oo/g, 'u'],
  [/[ao](u|w(?![aeiou]))/g, 'o'],
  [/w/g, 'v'],
  [/n(?=[pb])/g, 'm'],
  [/(\D)\1+/g, '$1'],
];

/** One key for the spellings of a name that sound alike: Ameerpet, Amir Peth, అమీర్‌పేట్. */
export function phoneticKey(text: string): string {
  return SAME_SOUNDS.reduce(
    (key, [spelling, sound]) => key.replace(spelling, sound),
    romanize(wordsOf(text).join('')),
  );
}

/** A phonetic key's first sound and its consonants, which misspellings mostly keep. */
export function consonantsOf(key: string): string {
  return key.replace(/(?!^)[aeiou]/g, '');
}
