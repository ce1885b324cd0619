import type { Mutant } from './generateMutants';
import type { ProfiledTest } from './runTests';

/** Splits at spaces, punctuation and camelCase boundaries. */
const extractWords = (text: string) =>
  new Set(text.match(/[A-Za-z][a-z]{2,}/g)?.map(word => word.toLowerCase()));

/** Sorts `tests` by the words that their names share with `description`, then by duration. */
function sortByRelevance(tests: ProfiledTest[], description: string): ProfiledTest[] {
  const candidates = tests.map(testCase => ({
    testCase,
    words: extractWords(testCase.name),
    score: 0,
  }));
  // A word that few test names contain, such as a field name, has the highest weight.
  for (const word of extractWords(description)) {
    const matches = candidates.filter(({ words }) => words.has(word));
    for (const match of matches) match.score += 1 / matches.length;
  }
  return candidates
    .sort((a, b) => b.score - a.score || a.testCase.durationMs - b.testCase.durationMs)
    .map(({ testCase }) => testCase);
}

/**
 * Returns all `tests`, the likeliest to kill `mutant` first. A weakening turns a denial into a
 * success, so the tests that one of its `allow` statements denied precede the others.
 */
export function prioritizeTests(mutant: Mutant, tests: ProfiledTest[]): ProfiledTest[] {
  const coversMutant = ({ deniedLines }: ProfiledTest) =>
    [...mutant.allowLines].some(line => deniedLines.has(line));
  const coveringTests = tests.filter(coversMutant);
  const otherTests = tests.filter(testCase => !coversMutant(testCase));
  return [coveringTests, otherTests].flatMap(group => sortByRelevance(group, mutant.description));
}
