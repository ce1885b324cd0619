import type { BoundedQuantity } from './bounds';
import type { Entity, EntityKind } from './entities';
import { collectList, collectPhrase, findNearest, findOperand } from './scope';
import {
  containsConcept,
  findConceptIndexes,
  hasConcept,
  seekConcept,
  type Direction,
  type Tokens,
} from './token';

type Entities = readonly Entity[];

const MAX_BACKGROUND_DISTANCE = 4;
const BACKGROUND_KINDS: readonly EntityKind[] = ['locality', 'type', 'mode', 'bhk'];

function findNegatedOperands(
  tokens: Tokens,
  entities: Entities,
  index: number,
  direction: Direction,
): Entity[] {
  const operand = findOperand(tokens, entities, index, direction);
  if (!operand) return [];
  // "3 BHK flat nahi, 2 BHK" rejects only the part of the phrase that gets a replacement.
  const phrase = collectPhrase(tokens, entities, operand, direction);
  const later = entities.filter(entity => entity.start > index && !phrase.includes(entity));
  const contrasted = phrase.filter(({ kind, value }) =>
    later.some(other => other.kind === kind && other.value !== value),
  );
  return (contrasted.length > 0 ? contrasted : [operand]).flatMap(entity => {
    const list = collectList(tokens, entities, entity, direction);
    // In "not Uppal, Nagole" the comma starts the replacement, unless a conjunction ends the list.
    const hasConjunction = containsConcept(
      tokens.slice(entity.end, list.at(-1)?.start),
      'conjunction',
    );
    const isWholeList = direction === -1 || hasConjunction || hasConcept(tokens[index], 'except');
    return isWholeList ? list : [entity];
  });
}

function findNegatedBy(tokens: Tokens, entities: Entities, index: number): Entity[] {
  const token = tokens[index];
  const next = entities.find(entity => entity.start === index + 1);
  if (hasConcept(token, 'negationPostfix')) {
    // "Flat nahi kharidna, rent pe chahiye" negates the verb after it.
    const negatesVerb =
      next?.kind === 'mode' &&
      entities.some(
        other => other.kind === 'mode' && other.start > next.start && other.value !== next.value,
      );
    return negatesVerb ? [next] : findNegatedOperands(tokens, entities, index, -1);
  }
  return next || !hasConcept(token, 'negationDeterminer')
    ? findNegatedOperands(tokens, entities, index, 1)
    : [];
}

/** The entities that the turn rejects. A negation that inverts a bound rejects nothing. */
export function findNegated(
  tokens: Tokens,
  entities: Entities,
  quantities: readonly BoundedQuantity[],
): Entity[] {
  return findConceptIndexes(
    tokens,
    'negationPrefix',
    'negationDeterminer',
    'negationPostfix',
    'except',
  )
    .filter(index => !quantities.some(({ bound }) => bound?.negationIndex === index))
    .flatMap(index => findNegatedBy(tokens, entities, index));
}

/** "2 BHK, sorry, 3 BHK" and "change Uppal to Nagole" withdraw the first value. */
function isWithdrawn(tokens: Tokens, { start, end }: Entity): boolean {
  const isCorrected =
    seekConcept(
      tokens,
      end,
      1,
      ['correction'],
      ['boundary', 'locativePostfix', 'filler', 'negationDeterminer'],
    ) !== null;
  const followsChange =
    seekConcept(
      tokens,
      start - 1,
      -1,
      ['change'],
      ['from', 'filler', 'localityField', 'pronoun'],
    ) !== null;
  return isCorrected || (followsChange && hasConcept(tokens[end], 'rangeLink', 'qualifierPrefix'));
}

/**
 * The entities that are context rather than criteria. "I work in Madhapur" is context only when
 * the turn names another locality, so an entity counts here only if one of its kind remains.
 */
export function findSuperseded(tokens: Tokens, entities: Entities): Entity[] {
  const background = findConceptIndexes(tokens, 'background').flatMap(index =>
    BACKGROUND_KINDS.flatMap(kind => {
      const sameKind = entities.filter(entity => entity.kind === kind);
      const nearest = findNearest(tokens, sameKind, index, MAX_BACKGROUND_DISTANCE);
      return nearest
        ? [
            ...collectList(tokens, entities, nearest, -1),
            ...collectList(tokens, entities, nearest, 1),
          ]
        : [];
    }),
  );
  const candidates = [...background, ...entities.filter(entity => isWithdrawn(tokens, entity))];
  return candidates.filter(({ kind }) =>
    entities.some(other => other.kind === kind && !candidates.includes(other)),
  );
}
