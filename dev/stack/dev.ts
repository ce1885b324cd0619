import { seedSampleData } from '../seed/sampleData';
import { beforeExit, runCommand, untilInterrupted } from './command';
import { currentStack, webOrigin } from './environment';
import { runWithoutTriggers } from './runWithoutTriggers';
import { hasSavedData, markWhole } from './savedData';
import { startStack } from './startStack';

runCommand(async () => {
  console.log('Starting the emulators and the preview…');
  const stack = await startStack({
    firstPort: currentStack().ports.web,
    purpose: 'dev',
    onSms: ({ phone, text }) => console.log(`SMS to ${phone}: ${text}`),
  });
  if (!hasSavedData(stack)) {
    console.log('Adding sample data…');
    await runWithoutTriggers(seedSampleData);
  }
  await markWhole(stack);
  console.log(`\nPakka is ready at ${webOrigin(stack)}\nCtrl-C saves your data and stops it.\n`);
  beforeExit(async () => console.log('\nSaving and stopping…'));
  return untilInterrupted();
});
