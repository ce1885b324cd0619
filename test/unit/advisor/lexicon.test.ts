import { ENGLISH_LEXICON } from '../../../domain/advisor/parsing/lexicon/english';
import { HINDI_LEXICON, HINDI_SUFFIXES } from '../../../domain/advisor/parsing/lexicon/hindi';
import { findEntry } from '../../../domain/advisor/parsing/lexicon/lookup';
import { TELUGU_LEXICON, TELUGU_SUFFIXES } from '../../../domain/advisor/parsing/lexicon/telugu';
import { parsePrice } from '../../../domain/money';
import { ENGLISH_NUMBERS } from '../../../domain/numbers/english';
import { HINDI_NUMBERS } from '../../../domain/numbers/hindi';
import { TELUGU_NUMBERS } from '../../../domain/numbers/telugu';

test('every lexicon word is in one script and in lower case', () => {
  const words = [ENGLISH_LEXICON, HINDI_LEXICON, TELUGU_LEXICON]
    .flatMap(Object.values)
    .flatMap(phrases => phrases.split(/[\s,|]+/));
  const singleScript = /^([a-z]+|\d+|\p{Script=Devanagari}+|\p{Script=Telugu}+)\*?$/u;
  expect(words.filter(word => !singleScript.test(word))).toEqual([]);
});

test('every suffix has a lexicon entry', () => {
  const suffixes = `${HINDI_SUFFIXES} ${TELUGU_SUFFIXES}`.split(/\s+/);
  expect(suffixes.filter(suffix => !findEntry(suffix))).toEqual([]);
});

test('no cardinal is shadowed by another number word', () => {
  const shadowed = [ENGLISH_NUMBERS, HINDI_NUMBERS, TELUGU_NUMBERS]
    .flatMap(words => Object.entries(words.cardinal))
    .flatMap(([value, spellings]) =>
      spellings.split(' ').filter(word => (parsePrice(word) ?? 0) !== Number(value)),
    );
  expect(shadowed).toEqual([]);
});
