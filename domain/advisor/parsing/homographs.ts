import { isScale } from '../../numbers/grammar';
import { isLatin } from '../../numbers/spelling';
import { CRORE, LAKH, THOUSAND } from '../../numbers/types';
import { createToken, hasConcept, isDigits, seekConcept, type Token, type Tokens } from './token';

const KOTI_LOCALITY = 'Koti';
const KOTI_SPELLINGS = ['koti', 'కోటి'];
const KOTHI_SPELLINGS = ['kothi', 'कोठी'];

/** Whether the "koti" at `index` means one crore rather than the locality. */
function isCrore(tokens: Tokens, index: number): boolean {
  const previous = tokens[index - 1];
  const next = tokens[index + 1];
  if (previous?.number?.value && !isScale(previous.number)) return true;
  if (hasConcept(previous, 'locativePrefix')) return false;

  const others = tokens.filter((_, otherIndex) => otherIndex !== index);
  const isTelugu = others.some(token => token.languages.includes('te'));
  const continuesAmount =
    next?.number?.kind === 'suffixFraction' ||
    (next?.number?.kind === 'cardinal' && next.number.value >= 10) ||
    (isTelugu && isDigits(next) && tokens[index + 2]?.number?.value === LAKH);
  const postfixIndex = seekConcept(
    tokens,
    index + 1,
    1,
    ['maxPostfix', 'minPostfix', 'currency', 'budget', 'between'],
    ['particle'],
  );
  const startsRange =
    hasConcept(next, 'rangeLink') &&
    tokens.slice(index + 2, index + 5).some(token => token.number?.value === CRORE);
  const endsRange = hasConcept(previous, 'rangeLink') && Boolean(tokens[index - 2]?.number);
  if (continuesAmount || startsRange || endsRange || (isTelugu && postfixIndex !== null))
    return true;
  if (hasConcept(previous, 'budget', 'maxPrefix', 'minPrefix', 'atLeast', 'currency')) return true;

  // Otherwise it is whichever of the price and the locality the turn lacks.
  const isListed = hasConcept(previous, 'conjunction') || hasConcept(next, 'conjunction');
  if (isListed || others.some(token => isScale(token.number))) return false;
  if (isTelugu && others.some(token => token.locality)) return true;
  return !isLatin(tokens[index]?.text ?? '') && !hasConcept(next, 'locativePostfix');
}

/** Whether the "kothi" at `index` is a house, as in "Jubilee Hills mein kothi". */
function isMansion(tokens: Tokens, index: number): boolean {
  const isLocated =
    seekConcept(tokens, index + 1, 1, ['locativePostfix', 'conjunction'], ['particle']) !== null;
  return !isLocated && tokens.some(token => token.languages.includes('hi'));
}

function resolveToken(token: Token, index: number, tokens: Tokens): Token {
  if (KOTI_SPELLINGS.includes(token.text) && !isCrore(tokens, index)) {
    return createToken(token.text, { locality: KOTI_LOCALITY });
  }
  if (KOTHI_SPELLINGS.includes(token.text) && isMansion(tokens, index)) {
    return createToken(token.text, { concepts: ['house'], languages: ['hi'] });
  }
  const previousValue = tokens[index - 1]?.number?.value ?? 0;
  if (token.text === 'k') {
    // Thousand in "20k", but Hindi "ke" in "20000 k andar".
    const isThousand = previousValue > 0 && previousValue < THOUSAND;
    return isThousand
      ? createToken(token.text, { number: token.number })
      : { ...token, number: null };
  }
  const precedesBedroom = hasConcept(tokens[index + 1], 'bedroom');
  if (['to', 'too'].includes(token.text) && precedesBedroom && previousValue === 0) {
    return createToken(token.text, { number: { kind: 'cardinal', value: 2 } });
  }
  return token;
}

/** Chooses by context between the meanings of ambiguous words. */
export const resolveHomographs = (tokens: Tokens): Token[] => tokens.map(resolveToken);
