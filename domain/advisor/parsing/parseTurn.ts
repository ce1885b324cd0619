import { attachBounds } from './bounds';
import { findEntities, type Entity, type EntityKind } from './entities';
import { findAddedKinds, findClearedKinds } from './followUps';
import { findNegated, findSuperseded } from './negation';
import { findQuantities } from './quantities';
import type { Tokens } from './token';
import { tokenize } from './tokenize';

/** What one turn says, independent of the conversation before it. */
export interface ParsedTurn {
  tokens: Tokens;
  requested: Entity[];
  rejected: Entity[];
  addedKinds: EntityKind[];
  clearedKinds: EntityKind[];
}

export function parseTurn(text: string): ParsedTurn {
  const tokens = tokenize(text);
  const quantities = attachBounds(tokens, findQuantities(tokens));
  const entities = findEntities(tokens, quantities);
  const rejected = findNegated(tokens, entities, quantities);
  const affirmed = entities.filter(entity => !rejected.includes(entity));
  const superseded = findSuperseded(tokens, affirmed);
  return {
    tokens,
    requested: affirmed.filter(entity => !superseded.includes(entity)),
    rejected,
    addedKinds: findAddedKinds(tokens, entities),
    clearedKinds: findClearedKinds(tokens, entities),
  };
}
