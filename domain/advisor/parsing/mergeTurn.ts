import { MAX_AREA_SQFT, MIN_AREA_SQFT, type Mode } from '../../listing/details';
import { MAX_LOCALITIES } from '../../search/filters';
import type { AdvisorRequest, Wishes } from '../request';
import { getValues, type EntityKind, type EntityValues } from './entities';
import { mergeBudget, UNBOUNDED, updateInterval, type Interval } from './mergeBudget';
import type { ParsedTurn } from './parseTurn';
import { isMonthlyPrice } from './prices';
import { collectList } from './scope';

type Criteria = Omit<AdvisorRequest, 'lang' | 'intent' | 'comparative'>;

/** `current` without `removed`, followed by `added`, with no duplicates. */
function updateList<Value>(
  current: readonly Value[],
  added: readonly Value[],
  removed: readonly Value[],
): Value[] {
  return [...new Set([...current.filter(value => !removed.includes(value)), ...added])];
}

/** The previous values of `kind` that survive the turn: none if it replaces or clears them. */
function retainValues<Value>(
  previous: readonly Value[],
  turn: ParsedTurn,
  kind: EntityKind,
): readonly Value[] {
  const isReplaced =
    turn.requested.some(entity => entity.kind === kind) && !turn.addedKinds.includes(kind);
  return isReplaced || turn.clearedKinds.includes(kind) ? [] : previous;
}

function mergeList<Kind extends EntityKind>(
  previous: readonly EntityValues[Kind][],
  turn: ParsedTurn,
  kind: Kind,
): EntityValues[Kind][] {
  return updateList(
    retainValues(previous, turn, kind),
    getValues(turn.requested, kind),
    getValues(turn.rejected, kind),
  );
}

function mergeExclusions<Kind extends EntityKind>(
  previous: readonly EntityValues[Kind][],
  turn: ParsedTurn,
  kind: Kind,
): EntityValues[Kind][] {
  const requested = getValues(turn.requested, kind);
  return updateList([...previous, ...getValues(turn.rejected, kind)], [], requested);
}

function mergeValue<Kind extends EntityKind>(
  previous: EntityValues[Kind] | null,
  turn: ParsedTurn,
  kind: Kind,
): EntityValues[Kind] | null {
  const retained = mergeList(previous === null ? [] : [previous], turn, kind);
  return getValues(turn.requested, kind).at(-1) ?? retained[0] ?? null;
}

function mergeMode(previous: Mode | null, turn: ParsedTurn): Mode | null {
  const { tokens, requested } = turn;
  const first = requested.find(entity => entity.kind === 'mode');
  // "Buy or rent" leaves the mode open.
  if (first && collectList(tokens, requested, first, 1).some(({ value }) => value !== first.value))
    return null;
  const isMonthly = getValues(requested, 'price').some(price => isMonthlyPrice(tokens, price));
  return mergeValue(isMonthly ? 'rent' : previous, turn, 'mode');
}

function mergeArea(previous: Interval, turn: ParsedTurn): Interval {
  return getValues(turn.requested, 'area').reduce((interval, { values, multiplier, bound }) => {
    const areas = values.map(value => Math.round(value * multiplier));
    const isValid = areas.every(area => area >= MIN_AREA_SQFT && area <= MAX_AREA_SQFT);
    return isValid ? updateInterval(interval, areas, bound?.side ?? 'min') : interval;
  }, previous);
}

function mergeWishes(previous: Wishes, turn: ParsedTurn): Wishes {
  const area = mergeArea({ min: previous.minAreaSqft, max: previous.maxAreaSqft }, turn);
  return {
    minAreaSqft: area.min,
    maxAreaSqft: area.max,
    facings: mergeList(previous.facings, turn, 'facing'),
    furnishing: mergeValue(previous.furnishing, turn, 'furnishing'),
    readyToMove: mergeList(previous.readyToMove ? ['ready'] : [], turn, 'status').includes('ready'),
  };
}

/** The criteria after a search turn. Whatever the turn does not mention is kept. */
export function mergeTurn(previous: Criteria, turn: ParsedTurn): Criteria {
  const mode = mergeMode(previous.mode, turn);
  // A purchase budget means nothing as a rent, nor a rent as a purchase budget.
  const isModeChanged = previous.mode !== null && mode !== null && mode !== previous.mode;
  const dropsBudget = isModeChanged || turn.clearedKinds.includes('price');
  const budget = mergeBudget(
    dropsBudget ? UNBOUNDED : { min: previous.minPrice, max: previous.maxPrice },
    turn,
    mode,
  );
  const types = mergeList(previous.types, turn, 'type');
  // Plots have no bedrooms, so a retained BHK would match nothing.
  const isPlotOnly = types.length === 1 && types[0] === 'plot';
  const statuses = mergeList(previous.launchesOnly ? ['launch'] : [], turn, 'status');
  return {
    mode,
    types,
    bhk: updateList(
      isPlotOnly ? [] : retainValues(previous.bhk, turn, 'bhk'),
      getValues(turn.requested, 'bhk').flat(),
      getValues(turn.rejected, 'bhk').flat(),
    ),
    localities: mergeList(previous.localities, turn, 'locality').slice(-MAX_LOCALITIES),
    minPrice: budget.min,
    maxPrice: budget.max,
    launchesOnly: mode !== 'rent' && statuses.includes('launch') && !statuses.includes('ready'),
    excludedTypes: mergeExclusions(previous.excludedTypes, turn, 'type'),
    excludedLocalities: mergeExclusions(previous.excludedLocalities, turn, 'locality').slice(
      -MAX_LOCALITIES,
    ),
    wishes: mergeWishes(previous.wishes, turn),
  };
}
