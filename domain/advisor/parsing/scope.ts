import type { Entity } from './entities';
import type { Concept } from './lexicon/concepts';
import {
  containsConcept,
  findClause,
  hasConcept,
  skipConcepts,
  spanContains,
  type Direction,
  type Tokens,
} from './token';

type Entities = readonly Entity[];

const LIST_GAP: readonly Concept[] = [
  'conjunction',
  'comma',
  'locativePrefix',
  'locativePostfix',
  'particle',
  'filler',
];

/** Concepts that may separate an operator from its operand, by the direction of the operand. */
const OPERAND_GAP: Record<Direction, readonly Concept[]> = {
  1: ['filler', 'want', 'locativePrefix', 'rangeLink', 'any', 'also'],
  [-1]: [
    'filler',
    'want',
    'locativePostfix',
    'particle',
    'localityField',
    'alsoPostfix',
    'qualifierPostfix',
  ],
};

function getGap(tokens: Tokens, a: Entity, b: Entity): Tokens {
  return tokens.slice(Math.min(a.end, b.end), Math.max(a.start, b.start));
}

/** `first` and its successive neighbours in `direction`, for as long as `isLinked` holds. */
function collectChain(
  entities: Entities,
  first: Entity,
  direction: Direction,
  isLinked: (current: Entity, next: Entity) => boolean,
): Entity[] {
  const next = entities[entities.indexOf(first) + direction];
  return next && isLinked(first, next)
    ? [first, ...collectChain(entities, next, direction, isLinked)]
    : [first];
}

/** The coordinated list that starts at `first`: "Uppal, Nagole or LB Nagar". */
export function collectList(
  tokens: Tokens,
  entities: Entities,
  first: Entity,
  direction: Direction,
): Entity[] {
  return collectChain(entities, first, direction, (current, next) => {
    const gap = getGap(tokens, current, next);
    if (current.kind !== next.kind) return false;
    if (current.kind === 'locality' && gap.every(token => hasConcept(token, 'comma'))) return true;
    return (
      containsConcept(gap, 'conjunction') && gap.every(token => hasConcept(token, ...LIST_GAP))
    );
  });
}

/** The entities of different kinds in the noun phrase at `first`: "3 BHK flat". */
export function collectPhrase(
  tokens: Tokens,
  entities: Entities,
  first: Entity,
  direction: Direction,
): Entity[] {
  return collectChain(
    entities,
    first,
    direction,
    (current, next) =>
      next.kind !== first.kind &&
      next.kind !== current.kind &&
      getGap(tokens, current, next).every(token =>
        hasConcept(token, 'particle', 'locativePrefix', 'locativePostfix'),
      ),
  );
}

/** The entity that the operator at `index` applies to. */
export function findOperand(
  tokens: Tokens,
  entities: Entities,
  index: number,
  direction: Direction,
): Entity | undefined {
  const operandIndex = skipConcepts(tokens, index + direction, direction, OPERAND_GAP[direction]);
  return entities.find(entity => spanContains(entity, operandIndex));
}

/** The entity closest to `index` within its clause, the earlier one on a tie. */
export function findNearest(
  tokens: Tokens,
  entities: Entities,
  index: number,
  maxDistance = Infinity,
): Entity | undefined {
  const clause = findClause(tokens, index);
  const getDistance = ({ start, end }: Entity): number => Math.max(start - index, index - end + 1);
  return entities
    .filter(entity => spanContains(clause, entity.start) && getDistance(entity) <= maxDistance)
    .sort((a, b) => getDistance(a) - getDistance(b))[0];
}
