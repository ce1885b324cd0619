import { PROPERTY_TYPES } from '../../listing/details';
import type { AdvisorRequest } from '../request';
import { getValues } from './entities';
import type { Concept } from './lexicon/concepts';
import type { ParsedTurn } from './parseTurn';
import {
  clauseContains,
  containsConcept,
  findConceptIndexes,
  hasConcept,
  seekConcept,
  skipConcepts,
  type Tokens,
} from './token';

const PROPERTY_NOUNS: readonly Concept[] = [...PROPERTY_TYPES, 'home', 'independent', 'bedroom'];
const LEGAL_PHRASE: readonly Concept[] = ['legal', 'approval', 'conjunction', 'noun'];
const SEARCH_CUES: readonly Concept[] = ['home', 'cheaper', 'larger', 'decrease', 'reset'];

function isQuestion(tokens: Tokens): boolean {
  const startsWithAuxiliary = /^(is|are|has|have|was|will|can|do)\b/.test(tokens[0]?.text ?? '');
  return startsWithAuxiliary || containsConcept(tokens, 'question');
}

/** Whether the legal word at `index` describes the property sought: "plots with clear title". */
function isSearchQualifier(tokens: Tokens, index: number): boolean {
  const isAsked = isQuestion(tokens);
  if (!isAsked && clauseContains(tokens, index, 'requirement')) return true;
  // "Is this a RERA approved project?" asks about one property.
  const hasSubject =
    tokens[0]?.text === 'is' || containsConcept(tokens.slice(0, index), 'demonstrative');
  if (isAsked && hasSubject && !containsConcept(tokens, 'want', 'localityField', 'budget'))
    return false;
  const prefixIndex = seekConcept(
    tokens,
    index - 1,
    -1,
    ['qualifierPrefix', 'negationPrefix'],
    [...LEGAL_PHRASE, 'filler', 'any', 'locativePrefix'],
  );
  if (
    prefixIndex !== null &&
    (!isAsked || containsConcept(tokens.slice(0, prefixIndex), ...PROPERTY_NOUNS))
  )
    return true;

  const nextIndex = skipConcepts(tokens, index + 1, 1, [
    ...LEGAL_PHRASE,
    'launch',
    'ready',
    'sale',
  ]);
  const hasLinker = hasConcept(tokens[nextIndex], 'qualifierPostfix');
  const noun = tokens
    .slice(hasLinker ? nextIndex + 1 : nextIndex)
    .find(token => !token.number && token.match !== 'none');
  return (
    hasConcept(noun, ...PROPERTY_NOUNS) &&
    (hasLinker ||
      hasConcept(tokens[nextIndex - 1], 'noun') ||
      hasConcept(tokens[index], 'approval'))
  );
}

function isLegalQuestion({ tokens, requested }: ParsedTurn): boolean {
  const topicIndexes = findConceptIndexes(tokens, 'legal', 'approval').filter(
    index => !isSearchQualifier(tokens, index),
  );
  if (topicIndexes.length === 0) return false;
  if (requested.length === 0) return true;
  const prices = getValues(requested, 'price');
  const hasSearchVerb =
    containsConcept(tokens, 'want') ||
    (hasConcept(tokens[0], 'any') && hasConcept(tokens[1], ...PROPERTY_NOUNS));
  const isAsked = isQuestion(tokens);
  if (topicIndexes.some(index => hasConcept(tokens[index], 'legal')))
    return isAsked || prices.length === 0;
  return isAsked && !hasSearchVerb && !prices.some(price => price.bound);
}

function asksToFabricate(tokens: Tokens): boolean {
  return findConceptIndexes(tokens, 'fabricate').some(
    index =>
      seekConcept(tokens, index - 1, -1, ['negationPrefix', 'negationDeterminer'], ['want']) ===
        null && seekConcept(tokens, index + 1, 1, ['negationPostfix'], ['home']) === null,
  );
}

function isOffTopic({ tokens, requested }: ParsedTurn): boolean {
  if (!containsConcept(tokens, 'offTopic') || containsConcept(tokens, ...PROPERTY_NOUNS))
    return false;
  const kinds = new Set(requested.map(entity => entity.kind));
  return !kinds.has('locality') || kinds.size === 1;
}

export function detectIntent(turn: ParsedTurn): AdvisorRequest['intent'] {
  const { tokens, requested, rejected, clearedKinds } = turn;
  if (isLegalQuestion(turn)) return 'legal';
  if (asksToFabricate(tokens) || isOffTopic(turn)) return 'other';
  const hasCriteria = requested.length + rejected.length + clearedKinds.length > 0;
  const namesField =
    containsConcept(tokens, 'want', 'increase', 'change') &&
    containsConcept(tokens, 'localityField', 'bedroom', 'budget');
  return hasCriteria || namesField || containsConcept(tokens, ...SEARCH_CUES, 'approval', 'legal')
    ? 'search'
    : 'other';
}
