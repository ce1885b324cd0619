import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { createContext } from '../helpers/context';
import type { Ports } from '../ports';
import { COMMANDS } from './commands';

/** Runs one operator's command. Resolves to the line to print, or rejects with one. */
export async function runOps(argv: string[], ports: Ports): Promise<string> {
  const { values, positionals } = parseArgs({
    args: argv,
    options: { project: { type: 'string' }, source: { type: 'string' }, date: { type: 'string' } },
    allowPositionals: true,
  });
  const [name = '', ...args] = positionals;
  const command = COMMANDS.get(name);
  if (!command) {
    const usages = [...COMMANDS].map(([known, { usage }]) => `${known} ${usage}`.trim());
    throw new Error(`Give one of these commands: ${usages.join(', ')}.`);
  }
  if (!values.project) throw new Error('Name the Firebase project with --project ID.');

  const app = initializeApp({ projectId: values.project }, randomUUID());
  try {
    return await command.run(createContext(ports, { app }), args, values);
  } finally {
    await deleteApp(app);
  }
}
