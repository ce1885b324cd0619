import { PROPERTY_TYPES } from '../../listing/details';
import { BHK_BANDS } from '../../search/filters';
import type { BoundedQuantity } from './bounds';
import type { Entity, EntityKind } from './entities';
import type { Concept } from './lexicon/concepts';
import { isAmbiguousNumberWord } from './prices';
import { findNearest, findOperand } from './scope';
import {
  containsConcept,
  findConceptIndexes,
  hasConcept,
  seekConcept,
  spanContains,
  type Tokens,
} from './token';

const FIELD_NOUNS: readonly (readonly [Concept, EntityKind])[] = [
  ['localityField', 'locality'],
  ['typeField', 'type'],
  ['budget', 'price'],
  ['bedroom', 'bhk'],
  ['facing', 'facing'],
];

/** The kinds whose new values extend the previous ones: "Mokila also", "3 BHK bhi". */
export function findAddedKinds(tokens: Tokens, entities: readonly Entity[]): EntityKind[] {
  const operands = [
    ...findConceptIndexes(tokens, 'alsoPostfix').map(index =>
      findOperand(tokens, entities, index, -1),
    ),
    ...findConceptIndexes(tokens, 'also').map(
      index =>
        findOperand(tokens, entities, index, -1) ??
        findNearest(
          tokens,
          entities.filter(({ start }) => start > index),
          index,
        ) ??
        findNearest(tokens, entities, index),
    ),
    hasConcept(tokens[0], 'conjunction') ? findOperand(tokens, entities, 0, 1) : undefined,
  ];
  // In "3 BHK flats too", the addition covers both adjacent entities.
  return operands.flatMap(operand =>
    entities
      .filter(({ start, end }) => operand && start <= operand.end && end >= operand.start)
      .filter(
        entity =>
          entity === operand || (entity.kind !== 'locality' && operand?.kind !== 'locality'),
      )
      .map(entity => entity.kind),
  );
}

/** "Any area", "no budget limit", "budget hata do", "area edaina". */
function isFieldCleared(tokens: Tokens, index: number): boolean {
  if (
    seekConcept(
      tokens,
      index - 1,
      -1,
      ['any', 'except', 'negationDeterminer'],
      ['filler', 'label'],
    ) !== null
  )
    return true;
  const markerIndex = seekConcept(
    tokens,
    index + 1,
    1,
    ['any', 'negationPostfix'],
    ['filler', 'particle', 'budget', 'qualifierPostfix'],
  );
  if (markerIndex === null) return false;
  // In "same budget any area", "any" belongs to the noun after it.
  const nouns = [...FIELD_NOUNS.map(([concept]) => concept), ...PROPERTY_TYPES];
  return !hasConcept(tokens[markerIndex + 1], 'home', ...nouns);
}

/** The kinds whose previous values the turn removes. */
export function findClearedKinds(tokens: Tokens, entities: readonly Entity[]): EntityKind[] {
  const isFieldNoun = (index: number): boolean =>
    !entities.some(
      entity => spanContains(entity, index) || (entity.end === index && entity.kind !== 'bhk'),
    );
  const kinds = FIELD_NOUNS.filter(([concept]) =>
    findConceptIndexes(tokens, concept).some(
      index => isFieldNoun(index) && isFieldCleared(tokens, index),
    ),
  ).map(([, kind]) => kind);
  return containsConcept(tokens, 'anywhere') ? [...kinds, 'locality'] : kinds;
}

/** Reads the bare number of "make it 3" or "not 3 BHK, 2 is enough" as a bedroom count. */
export function inferBedroomUnits(
  tokens: Tokens,
  quantities: BoundedQuantity[],
  expectsBedrooms: boolean,
): BoundedQuantity[] {
  const negatesBedrooms =
    quantities.some(({ kind }) => kind === 'bhk') &&
    containsConcept(tokens, 'negationPrefix', 'negationPostfix');
  const hasOtherTopic = tokens.some(
    token => token.match === 'none' || hasConcept(token, 'budget', 'currency', 'question'),
  );
  if (hasOtherTopic || !(expectsBedrooms || negatesBedrooms)) return quantities;
  return quantities.map(quantity => {
    const isCount =
      quantity.kind === 'bare' &&
      quantity.values.every(value => BHK_BANDS.includes(value)) &&
      !isAmbiguousNumberWord(tokens, quantity) &&
      !hasConcept(tokens[quantity.end], ...PROPERTY_TYPES, 'home', 'noun', 'increase');
    return isCount ? { ...quantity, kind: 'bhk' } : quantity;
  });
}
