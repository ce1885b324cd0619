type Replacement = readonly [RegExp, string];

/** Removes marks that never distinguish two words: nukta, zero-width joiners and apostrophes. */
export function normalizeSpelling(text: string): string {
  return text.replace(/\u093c|\u200c|\u200d|['’]/g, '').replace(/\u0901/g, '\u0902');
}

const LATIN_REPLACEMENTS: readonly Replacement[] = [
  [/ee|y/g, 'i'],
  [/oo/g, 'u'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/q/g, 'k'],
  [/([^aeiou])h+|h$/g, '$1'],
  [/(.)\1+/g, '$1'],
];

const INDIC_REPLACEMENTS: readonly Replacement[] = [
  // A doubled consonant.
  [/(.)[\u094d\u0c4d](?=\1)/g, ''],
  // A Devanagari nasal, written as an anusvara or as a half letter.
  [/\u0902|[नणम]\u094d/g, ''],
  // Telugu -ayi and -ay, for -ai.
  [/([క-హ])య[\u0c3f\u0c4d]$/, '$1\u0c48'],
  // A Telugu loanword ends in a virama or in -u.
  [/[\u0c41\u0c4d]$/, ''],
];

// Long vowels and aspirates, each before its plain form. ఫ is absent: it separates flat from plot.
const PLAIN_LETTERS = new Map(
  'ीि ूु ईइ ऊउ ैे ौो ॉा ऑआ खक घग छच ठट ढड थत धद भब शस षस ీి ూు ేె ోొ ఈఇ ఊఉ ఏఎ ఓఒ ఖక థత ధద భబ శస షస'
    .split(' ')
    .map(pair => [pair.charAt(0), pair.charAt(1)]),
);

export const isLatin = (word: string): boolean => /^[a-z]/.test(word);

/** One key for the variants of a lower-case word. Unlike `phoneticKey`, it keeps scripts apart. */
export function foldSpelling(word: string): string {
  const [letters, replacements] = isLatin(word)
    ? [word, LATIN_REPLACEMENTS]
    : [word.replace(/./g, letter => PLAIN_LETTERS.get(letter) ?? letter), INDIC_REPLACEMENTS];
  return replacements.reduce((key, [pattern, value]) => key.replace(pattern, value), letters);
}

/** Short words must match exactly, because their folded keys collide: "saat" is 7, "saath" 60. */
export const allowsVariants = (word: string): boolean => word.length >= (isLatin(word) ? 5 : 4);
