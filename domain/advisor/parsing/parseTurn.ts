import { attachBounds } from './bounds';
import { findEntities, type Entity, type EntityKind } from './entities';
import { findAddedKinds, findClearedKinds, inferBedroomUnits } from './followUps';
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

/** `expectsBedrooms` is true if earlier turns make a small bare number a bedroom count. */
export function parseTurn(text: string, { expectsBedrooms = false } = {}): ParsedTurn {
  const tokens = tokenize(text);
  const quantities = inferBedroomUnits(
    tokens,
    attachBounds(tokens, findQuantities(tokens)),
    expectsBedrooms,
  );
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
