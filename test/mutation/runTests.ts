import { JestAssertionError } from 'expect';
import { loadRules, requestEvents } from '../rules/support/project';
import type { TestCase } from './collectTests';
import type { Mutant } from './generateMutants';

export interface ProfiledTest extends TestCase {
  /** The lines of the `allow` statements that denied one of the test's requests. */
  deniedLines: Set<number>;
  durationMs: number;
}

// The emulator names each statement that it evaluated: "false for 'get' @ L361".
const ALLOW_LINE = /@ L(\d+)/g;

async function profileTest(testCase: TestCase): Promise<ProfiledTest> {
  const deniedLines = new Set<number>();
  const recordDenial = (message: string) => {
    for (const [, line] of message.matchAll(ALLOW_LINE)) deniedLines.add(Number(line));
  };
  requestEvents.on('denial', recordDenial);
  const startTime = performance.now();
  await testCase.run().catch(cause => {
    throw new Error(`"${testCase.name}" fails against the unmutated rules.`, { cause });
  });
  requestEvents.off('denial', recordDenial);
  return { ...testCase, deniedLines, durationMs: performance.now() - startTime };
}

/** Runs all `tests` against the unmutated rules, and rejects at the first failure. */
export async function runBaseline(tests: TestCase[]): Promise<ProfiledTest[]> {
  const profiledTests = [];
  for (const testCase of tests) profiledTests.push(await profileTest(testCase));
  return profiledTests;
}

/**
 * Returns the first of `tests` with a failed assertion against `mutant`, or null if it survives.
 * A compile error or any other exception rejects, and never counts as a kill.
 */
export async function findKillingTest(mutant: Mutant, tests: TestCase[]): Promise<TestCase | null> {
  const label = `the mutant at line ${mutant.line} (${mutant.description})`;
  await loadRules(mutant.source).catch(cause => {
    throw new Error(`Failed to load ${label}.`, { cause });
  });
  for (const testCase of tests) {
    try {
      await testCase.run();
    } catch (cause) {
      if (cause instanceof JestAssertionError) return testCase;
      throw new Error(`"${testCase.name}" threw against ${label}.`, { cause });
    }
  }
  return null;
}
