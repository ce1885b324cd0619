import type { Context } from '../../helpers/context';
import { auditListings } from './auditListings';
import { auditPayments } from './auditPayments';
import { auditThreads } from './auditThreads';

/** Reads whole collections and writes nothing. Rejects with one line for each inconsistency. */
export async function runAudit(context: Context): Promise<string> {
  const problems = (
    await Promise.all([auditListings(context), auditThreads(context), auditPayments(context)])
  ).flat();
  if (problems.length > 0) throw new Error(problems.join('\n'));
  return 'The audit found no problems.';
}
