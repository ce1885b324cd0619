import { TEST_PORT } from './addresses';
import { runCommand, untilInterrupted } from './command';
import { currentStack, webOrigin } from './environment';
import { startStack } from './startStack';

runCommand(async () => {
  const stack = await startStack({
    firstPort: currentStack(TEST_PORT).ports.web,
    purpose: 'keptForTests',
  });
  console.log(`A test stack is ready at ${webOrigin(stack)}. Test commands use it until Ctrl-C.`);
  return untilInterrupted();
});
