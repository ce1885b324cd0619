import type { Language } from '../../language';
import { MODES } from '../../listing/details';
import { isOneOf } from '../../lists';
import { isLatin } from '../../numbers/spelling';
import { CONTENT_CONCEPTS } from './lexicon/concepts';
import { hasConcept, type Token, type Tokens } from './token';

// Hindi and Telugu sentences borrow English function words ("for rent"), but rarely the reverse.
const GRAMMAR_WEIGHT = { en: 1, hi: 3, te: 3 };
const CONTENT_WEIGHT = { en: 0, hi: 0.2, te: 0.2 };
const GREETING_WEIGHT = { en: 0.3, hi: 0.6, te: 0.6 };
// The romanized particles that both languages share ("rent ki") stand alone more often in Telugu.
const TIE_ORDER = ['te', 'hi', 'en'] as const;

function detectScript(text: string): Language[] {
  if (/[\u0900-\u0963]/.test(text)) return ['hi'];
  return /[\u0c00-\u0c7f]/.test(text) ? ['te'] : [];
}

function getWeights(token: Token): Record<Language, number> {
  if (hasConcept(token, 'greeting')) return GREETING_WEIGHT;
  if (hasConcept(token, ...MODES) && token.languages.includes('en')) return CONTENT_WEIGHT;
  return token.concepts.every(concept => isOneOf(CONTENT_CONCEPTS, concept))
    ? CONTENT_WEIGHT
    : GRAMMAR_WEIGHT;
}

/** False for the "lo" of "Apollo" and the "me" of "write me a poem". */
function isEvidence(token: Token, previous: Token | undefined): boolean {
  if (token.match === 'suffix' && isLatin(token.text)) return previous?.match !== 'none';
  if (token.text !== 'me') return true;
  return (
    previous !== undefined &&
    previous.match !== 'none' &&
    !hasConcept(previous, 'want', 'filler', 'fabricate')
  );
}

/** The language of the grammar of `tokens`, or `fallback` if they have none, as in "3 BHK". */
export function detectLanguage(tokens: Tokens, fallback: Language): Language {
  const scores = { en: 0, hi: 0, te: 0 };
  tokens.forEach((token, index) => {
    if (!isEvidence(token, tokens[index - 1])) return;
    const weights = getWeights(token);
    const languages = token.languages.length > 0 ? token.languages : detectScript(token.text);
    for (const language of languages) scores[language] += weights[language];
  });
  return TIE_ORDER.reduce(
    (best, language) => (scores[language] > scores[best] ? language : best),
    fallback,
  );
}
