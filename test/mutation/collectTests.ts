import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'expect';
import { bind as bindEach } from 'jest-each';
import { ROOT } from '../../dev/stack/paths';

type Callback = () => unknown;

export interface TestCase {
  name: string;
  /** Runs the `beforeEach` hooks and the body. Rejects if the test fails. */
  run: () => Promise<void>;
}

export interface TestSuite {
  tests: TestCase[];
  setUp: () => Promise<void>;
  tearDown: () => Promise<void>;
}

const TEST_DIRECTORY = join(ROOT, 'test/rules');

async function runCallbacks(callbacks: Callback[]) {
  for (const callback of callbacks) await callback();
}

/**
 * Loads the rules tests into this process, through the subset of Jest's globals that they use.
 * Jest itself takes seconds to start for each mutant and cannot reorder the tests of a file.
 */
export function collectTests(): TestSuite {
  const tests: TestCase[] = [];
  const beforeAllHooks: Callback[] = [];
  const afterAllHooks: Callback[] = [];
  let block = { titles: [] as string[], hooks: [] as Callback[] };

  function addBlock(title: string, defineTests: Callback) {
    const parent = block;
    block = { titles: [...parent.titles, title], hooks: [...parent.hooks] };
    defineTests();
    block = parent;
  }

  function addTest(title: string, body: Callback) {
    const { titles, hooks } = block;
    tests.push({ name: [...titles, title].join(' > '), run: () => runCallbacks([...hooks, body]) });
  }

  Object.assign(globalThis, {
    describe: Object.assign(addBlock, { each: bindEach(addBlock, false) }),
    test: Object.assign(addTest, { each: bindEach(addTest, false) }),
    beforeEach: (hook: Callback) => block.hooks.push(hook),
    beforeAll: (hook: Callback) => beforeAllHooks.push(hook),
    afterAll: (hook: Callback) => afterAllHooks.push(hook),
    expect,
  });

  // The module is evaluated only once here, so its hooks must be registered on the root block.
  require('../rules/support/database');
  for (const fileName of readdirSync(TEST_DIRECTORY).filter(name => name.endsWith('.test.ts'))) {
    addBlock(fileName, () => require(join(TEST_DIRECTORY, fileName)));
  }
  return {
    tests,
    setUp: () => runCallbacks(beforeAllHooks),
    tearDown: () => runCallbacks(afterAllHooks),
  };
}
