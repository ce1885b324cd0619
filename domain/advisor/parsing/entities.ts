import {
  FACINGS,
  FURNISHINGS,
  MODES,
  PROPERTY_TYPES,
  type Facing,
  type Furnishing,
  type Mode,
  type PropertyType,
} from '../../listing/details';
import { isOneOf } from '../../lists';
import { BHK_BANDS, TOP_BHK_BAND } from '../../search/filters';
import type { BoundedQuantity } from './bounds';
import { selectPrices } from './prices';
import type { Quantity } from './quantities';
import { containsConcept, hasConcept, seekConcept, type Span, type Tokens } from './token';

export interface EntityValues {
  type: PropertyType;
  mode: Mode;
  locality: string;
  bhk: number[];
  price: BoundedQuantity;
  area: BoundedQuantity;
  facing: Facing;
  furnishing: Furnishing;
  status: (typeof STATUSES)[number];
}

export type EntityKind = keyof EntityValues;

/** A search criterion that a turn mentions, whether requested or rejected. */
export type Entity = {
  [Kind in EntityKind]: Span & { kind: Kind; value: EntityValues[Kind] };
}[EntityKind];

const STATUSES = ['ready', 'launch'] as const;

export function getValues<Kind extends EntityKind>(
  entities: readonly Entity[],
  kind: Kind,
): EntityValues[Kind][] {
  return entities
    .filter(entity => entity.kind === kind)
    .map(entity => entity.value as EntityValues[Kind]);
}

/** True for "change 2 BHK to 3 BHK" and "raise it from 50 to 60 lakh", which are not ranges. */
export function isReplacement(tokens: Tokens, { start, isRange }: Quantity): boolean {
  const verbIndex = seekConcept(
    tokens,
    start - 1,
    -1,
    ['change', 'increase', 'decrease'],
    ['from', 'budget', 'filler', 'pronoun'],
  );
  return isRange && verbIndex !== null;
}

function listBhkBands(tokens: Tokens, quantity: BoundedQuantity): number[] {
  const { values, bound, isRange } = quantity;
  const bands = values.map(value => Math.min(Math.max(Math.floor(value), 1), TOP_BHK_BAND));
  const lowest = Math.min(...bands);
  const highest = Math.max(...bands);
  if (isReplacement(tokens, quantity)) return bands.slice(-1);
  if (isRange) return BHK_BANDS.filter(band => lowest <= band && band <= highest);
  if (!bound) return bands;
  if (bound.side === 'max') return BHK_BANDS.filter(band => band <= highest);
  const minimum = bound.isExclusive ? Math.min(lowest + 1, TOP_BHK_BAND) : lowest;
  return BHK_BANDS.filter(band => band >= minimum);
}

function matchWordEntity(tokens: Tokens, start: number): Entity | null {
  const token = tokens[start];
  const end = start + 1;
  if (token?.locality) return { start, end, kind: 'locality', value: token.locality };
  for (const value of token?.concepts ?? []) {
    if (isOneOf(PROPERTY_TYPES, value)) return { start, end, kind: 'type', value };
    if (isOneOf(MODES, value)) return { start, end, kind: 'mode', value };
    if (isOneOf(FURNISHINGS, value)) return { start, end, kind: 'furnishing', value };
    if (isOneOf(STATUSES, value)) return { start, end, kind: 'status', value };
    if (isOneOf(FACINGS, value) && containsConcept(tokens, 'facing'))
      return { start, end, kind: 'facing', value };
  }
  return hasConcept(token, 'independent') ? matchIndependentHouse(tokens, start) : null;
}

/** "Independent" means a house, except in "independent villa" or "independent 3 BHK flat". */
function matchIndependentHouse(tokens: Tokens, start: number): Entity | null {
  const noun = tokens
    .slice(start + 1)
    .find(token => !token.number?.value && !hasConcept(token, 'bedroom'));
  if (hasConcept(noun, ...PROPERTY_TYPES, 'measure')) return null;
  const end = hasConcept(tokens[start + 1], 'home') ? start + 2 : start + 1;
  return { start, end, kind: 'type', value: 'house' };
}

/** Every entity in `tokens`, in order. */
export function findEntities(tokens: Tokens, quantities: readonly BoundedQuantity[]): Entity[] {
  const entities = tokens.flatMap((_, index) => matchWordEntity(tokens, index) ?? []);
  const prices = selectPrices(tokens, quantities);
  for (const quantity of quantities) {
    const { start, end, kind } = quantity;
    if (kind === 'bhk') entities.push({ start, end, kind, value: listBhkBands(tokens, quantity) });
    if (kind === 'area') entities.push({ start, end, kind, value: quantity });
    if (prices.includes(quantity)) entities.push({ start, end, kind: 'price', value: quantity });
  }
  return entities.sort((a, b) => a.start - b.start);
}
