import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { groupDigits } from '../../domain/money';
import { runCommand } from '../stack/command';
import { SetupError } from '../stack/setupError';
import { loadListings, requireRunningStack } from './table/loadListings';
import { readListings } from './table/readListings';
import { describeReading } from './table/report';

const USAGE = 'Usage: npm run seed -- FILE [--dry-run]';
const PROGRESS_STEP = 1000;

function readArguments(): { file: string; isDryRun: boolean } {
  const { values, positionals } = parseArgs({ strict: false });
  const { 'dry-run': dryRun, ...unknown } = values;
  const [file, ...others] = positionals;
  if (!file || others.length > 0 || Object.keys(unknown).length > 0) throw new SetupError(USAGE);
  // npm runs a script at the project's root, and says here where the command was typed.
  return { file: resolve(process.env.INIT_CWD ?? '', file), isDryRun: !!dryRun };
}

const showProgress =
  (verb: string) =>
  (done: number, total: number): void => {
    if (total < PROGRESS_STEP || (done % PROGRESS_STEP !== 0 && done < total)) return;
    const end = process.stderr.isTTY && done < total ? '\r' : '\n';
    process.stderr.write(`${verb} ${groupDigits(done)} of ${groupDigits(total)}${end}`);
  };

runCommand(async () => {
  const { file, isDryRun } = readArguments();
  const text = await readFile(file, 'utf8').catch((error: NodeJS.ErrnoException) => {
    const isMissing = error.code === 'ENOENT';
    throw new SetupError(`Cannot read ${file}: ${isMissing ? 'no such file' : error.message}.`);
  });
  if (!isDryRun) await requireRunningStack();

  const reading = readListings(text, showProgress('Reading'));
  const { listings } = reading;
  console.log(describeReading(reading));
  if (listings.length === 0) throw new SetupError('The table has no row that can be loaded.');
  if (isDryRun) return 0;

  const added = await loadListings(listings, showProgress('Loading'));
  const present = listings.length - added;
  console.log(`Added: ${groupDigits(added)}. Already there: ${groupDigits(present)}.`);
  return 0;
});
