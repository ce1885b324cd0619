import { TEST_PORT } from '../../dev/stack/addresses';
import { runCommand } from '../../dev/stack/command';
import { currentStack } from '../../dev/stack/environment';
import { startStack } from '../../dev/stack/startStack';
import { RULES_SOURCE } from '../rules/support/project';
import { collectTests } from './collectTests';
import { excludeEquivalentMutants } from './equivalentMutants';
import { generateMutants, type Mutant } from './generateMutants';
import { prioritizeTests } from './prioritizeTests';
import { findKillingTest, runBaseline } from './runTests';
import { selectMutants } from './selectMutants';

// Arguments select lines of firestore.rules: npm run test:mutation -- 61 190-263
runCommand(async () => {
  const allMutants = generateMutants(RULES_SOURCE);
  const killableMutants = excludeEquivalentMutants(allMutants);
  const mutants = selectMutants(killableMutants, process.argv.slice(2));
  const equivalentCount = allMutants.length - killableMutants.length;
  console.log(
    `${allMutants.length} mutants: ${equivalentCount} equivalent, ${mutants.length} selected.`,
  );

  await startStack({ firstPort: currentStack(TEST_PORT).ports.web, upTo: 'firestore' });

  const suite = collectTests();
  await suite.setUp();
  console.log(`Running ${suite.tests.length} tests against the unmutated rules…`);
  const tests = await runBaseline(suite.tests);

  const survivors: Mutant[] = [];
  for (const [index, mutant] of mutants.entries()) {
    const killingTest = await findKillingTest(mutant, prioritizeTests(mutant, tests));
    if (!killingTest) survivors.push(mutant);
    const result = killingTest ? `killed by ${killingTest.name}` : 'SURVIVED';
    console.log(`[${index + 1}/${mutants.length}] line ${mutant.line}: ${result}`);
  }
  await suite.tearDown();

  console.log(`\n${mutants.length - survivors.length} killed, ${survivors.length} survived.`);
  for (const { line, description } of survivors) {
    console.error(`firestore.rules:${line} ${description}`);
  }
  return survivors.length === 0 ? 0 : 1;
});
