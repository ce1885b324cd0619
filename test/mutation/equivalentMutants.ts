import { SetupError } from '../../dev/stack/setupError';
import type { Mutant } from './generateMutants';

const EXPLICIT_AUTH_CHECK =
  'Reading `request.auth.uid` when signed out also denies, but only through an evaluation error.';
const SINGLE_DOCUMENT =
  'The statement accepts one document id, so `list` could return only what `get` does.';

/** Mutants that allow nothing new, each with the reason that its condition stays in the rules. */
const EQUIVALENT_MUTANTS = [
  { description: 'isMember: request.auth != null -> true', reason: EXPLICIT_AUTH_CHECK },
  {
    description: '/users/{userId} allow get: request.auth != null -> true',
    reason: EXPLICIT_AUTH_CHECK,
  },
  { description: '/users/{userId} allow get: get -> get, list', reason: SINGLE_DOCUMENT },
  { description: '/private/ownership allow get: get -> get, list', reason: SINGLE_DOCUMENT },
  { description: '/files/pdf allow get: get -> get, list', reason: SINGLE_DOCUMENT },
];

/** Throws unless each listed description matches exactly one of `mutants`. */
export function excludeEquivalentMutants(mutants: Mutant[]): Mutant[] {
  const excluded = EQUIVALENT_MUTANTS.map(({ description }) => {
    const matches = mutants.filter(mutant => mutant.description === description);
    if (matches.length !== 1) {
      throw new SetupError(
        `EQUIVALENT_MUTANTS: "${description}" matches ${matches.length} mutants, expected 1.`,
      );
    }
    return matches[0];
  });
  return mutants.filter(mutant => !excluded.includes(mutant));
}
