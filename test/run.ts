import { TEST_PORT } from '../dev/stack/addresses';
import { runCommand, runTool } from '../dev/stack/command';
import { currentStack, emulatorEnv } from '../dev/stack/environment';
import { findChromium } from '../dev/stack/prerequisites';
import { SetupError } from '../dev/stack/setupError';
import { isKeptForTests, startStack } from '../dev/stack/startStack';

// Each Jest worker has its own Firebase project. A flag after the projects also ends their list.
const LAYERS = [
  { name: 'unit', needs: null, command: 'jest --selectProjects unit app --no-watchman' },
  { name: 'rules', needs: 'firestore', command: 'jest --selectProjects rules --maxWorkers=3' },
  {
    name: 'functions',
    needs: 'functions',
    command: 'jest --selectProjects functions --maxWorkers=3',
  },
  { name: 'load', needs: 'functions', command: 'jest --selectProjects load --runInBand' },
  { name: 'e2e', needs: 'preview', command: 'playwright test' },
] as const;

runCommand(async () => {
  const [chosen, ...args] = process.argv.slice(2);
  const layers = LAYERS.filter(({ name }) => (chosen ? name === chosen : name !== 'load'));
  if (layers.length === 0) {
    throw new SetupError(`Give arguments to one layer, as in: npm run test:functions -- ${chosen}`);
  }

  const stack = currentStack(TEST_PORT);
  const upTo = layers.at(-1)?.needs;
  if (upTo === 'preview') findChromium();
  Object.assign(process.env, emulatorEnv(stack));
  if (upTo && !(await isKeptForTests(stack))) {
    console.log('Starting the emulators…');
    await startStack({ firstPort: stack.ports.web, upTo });
  }

  const failed = [];
  for (const { name, command } of layers) {
    const [tool, ...flags] = command.split(' ');
    if (!(await runTool(tool, [...flags, ...args]))) failed.push(name);
  }
  if (failed.length === 0) return 0;
  console.error(`\nFailed: ${failed.join(', ')}`);
  return 1;
});
