import type { Context } from '../helpers/context';
import { runAllTasks } from '../services/scheduledTasks';
import { runAudit } from './audit/runAudit';
import type { CommandOptions } from './commandOptions';
import { importWater } from './importWater';
import { changeReviewer } from './reviewers';

export interface Command {
  /** What follows the command's name. */
  usage: string;
  /** Resolves to the line to print, or rejects with one. */
  run(context: Context, args: string[], options: CommandOptions): Promise<string>;
}

export const COMMANDS = new Map<string, Command>([
  [
    'grant-reviewer',
    { usage: 'PHONE', run: (context, args) => changeReviewer(context, args, true) },
  ],
  [
    'revoke-reviewer',
    { usage: 'PHONE', run: (context, args) => changeReviewer(context, args, false) },
  ],
  ['audit', { usage: '', run: runAudit }],
  ['import-water', { usage: 'FILE [--source TEXT] [--date YYYY-MM-DD]', run: importWater }],
  [
    'run-tasks',
    {
      usage: '',
      run: context => runAllTasks(context).then(() => 'Ran every scheduled task once.'),
    },
  ],
]);
