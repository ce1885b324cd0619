import { CRORE } from '../numbers/types';
import { detectIntent } from './parsing/detectIntent';
import { detectLanguage } from './parsing/detectLanguage';
import { mergeTurn } from './parsing/mergeTurn';
import { parseTurn, type ParsedTurn } from './parsing/parseTurn';
import { containsConcept } from './parsing/token';
import { EMPTY_REQUEST, type AdvisorRequest } from './request';

/** "Cheaper" or "bigger", unless the turn also gives the figure. */
function detectComparative({
  tokens,
  requested,
  clearedKinds,
}: ParsedTurn): AdvisorRequest['comparative'] {
  const statedKinds = [...requested.map(entity => entity.kind), ...clearedKinds];
  if (containsConcept(tokens, 'cheaper', 'decrease') && !statedKinds.includes('price'))
    return 'cheaper';
  const statesSize = statedKinds.includes('area') || statedKinds.includes('bhk');
  return containsConcept(tokens, 'larger') && !statesSize ? 'larger' : null;
}

/** The request after one more turn. A legal or off-topic turn keeps the previous criteria. */
export function applyTurn(previous: AdvisorRequest, text: string): AdvisorRequest {
  // After a budget in crores, "make it 3" is a price.
  const expectsBedrooms =
    previous.bhk.length > 0 && (previous.maxPrice ?? previous.minPrice ?? 0) < CRORE;
  const turn = parseTurn(text, { expectsBedrooms });
  const lang = detectLanguage(turn.tokens, previous.lang);
  const intent = detectIntent(turn);
  if (intent !== 'search') return { ...previous, lang, intent, comparative: null };
  const base = containsConcept(turn.tokens, 'reset') ? EMPTY_REQUEST : previous;
  return { ...mergeTurn(base, turn), lang, intent, comparative: detectComparative(turn) };
}

export function understandRequest(turns: string[]): AdvisorRequest {
  return turns.reduce(applyTurn, EMPTY_REQUEST);
}

/**
 * Ranks transcripts of one utterance: 1 for each kind of criterion, plus the fraction of words
 * that are recognized. Text with only function words or stray numbers scores 0.
 */
export function scoreUnderstanding(text: string): number {
  const turn = parseTurn(text);
  const { tokens, requested, rejected } = turn;
  const isSmallTalk = containsConcept(tokens, 'greeting', 'offTopic', 'fabricate');
  if (detectIntent(turn) === 'other' && !isSmallTalk) return 0;
  const words = tokens.filter(token => token.match !== 'suffix' && /[\p{L}\d]/u.test(token.text));
  const recognizedCount = words.filter(token => token.match !== 'none').length;
  const kinds = new Set([...requested, ...rejected].map(entity => entity.kind));
  return kinds.size + recognizedCount / Math.max(words.length, 1);
}
