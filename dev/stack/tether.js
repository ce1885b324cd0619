// Runs a command until this process's input closes, and then interrupts it exactly once.
// The Firebase CLI saves its data and stops Java on one signal, but abandons both on a second.
// The input closes however the launcher ends, even when it is killed outright.
const { spawn } = require('node:child_process');

const [command, ...args] = process.argv.slice(2);
const child = spawn(command, args, { stdio: ['ignore', 'pipe', 'pipe'] });

for (const output of [child.stdout, child.stderr]) {
  output.on('data', chunk => process.stdout.write(chunk));
}
// The launcher may no longer be there to read.
process.stdout.on('error', () => {});
process.stdin.on('close', () => child.kill('SIGINT')).resume();
child.on('exit', code => process.exit(code ?? 1));
