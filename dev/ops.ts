import { listReleaseProblems } from '../functions/src/ops/checkRelease';
import { runOps } from '../functions/src/ops/cli';
import { releasePorts } from '../functions/src/releasePorts';
import { HOST } from './stack/addresses';
import { currentStack, emulatorEnv } from './stack/environment';
import { ROOT } from './stack/paths';
import { standInPorts } from './standIns/serverPorts';

/** With `--project` a command goes to that real project, and without it to the running stack. */
async function run(argv: string[]): Promise<string> {
  if (argv[0] === 'check-release') {
    const problems = listReleaseProblems(ROOT, releasePorts);
    if (problems.every(text => text.endsWith('(optional)')))
      return ['Nothing required is missing.', ...problems].join('\n');
    throw new Error(problems.join('\n'));
  }
  if (argv.some(arg => /^--project(=|$)/.test(arg))) return runOps(argv, releasePorts);

  const stack = currentStack();
  await fetch(`http://${HOST}:${stack.ports.auth}`).catch(() => {
    throw new Error('Pakka is not running here. Start `npm run dev`, or give --project ID.');
  });
  Object.assign(process.env, emulatorEnv(stack));
  return runOps(['--project', stack.projectId, ...argv], standInPorts(stack));
}

run(process.argv.slice(2)).then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
