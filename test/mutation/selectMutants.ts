import { SetupError } from '../../dev/stack/setupError';
import type { Mutant } from './generateMutants';

function filterByLineRange(mutants: Mutant[], lineRange: string): Mutant[] {
  const match = /^(\d+)(?:-(\d+))?$/.exec(lineRange);
  if (!match) {
    throw new SetupError(`Expected a line or a range, such as 61 or 190-263, not "${lineRange}".`);
  }
  const [, start, end = start] = match;
  const selected = mutants.filter(({ line }) => line >= Number(start) && line <= Number(end));
  if (selected.length === 0) {
    throw new SetupError(`No condition starts at firestore.rules:${lineRange}.`);
  }
  return selected;
}

/** Returns the mutants that start within `lineRanges`, or all of them if it is empty. */
export function selectMutants(mutants: Mutant[], lineRanges: string[]): Mutant[] {
  if (lineRanges.length === 0) return mutants;
  return [...new Set(lineRanges.flatMap(lineRange => filterByLineRange(mutants, lineRange)))];
}
