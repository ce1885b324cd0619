import { HOST } from './addresses';
import { currentStack } from './environment';

/** For bulk seeding: the emulator starts a process for each event that finds no idle one. */
export async function runWithoutTriggers<Result>(work: () => Promise<Result>): Promise<Result> {
  const hubUrl = `http://${HOST}:${currentStack().ports.hub}/functions`;
  await fetch(`${hubUrl}/disableBackgroundTriggers`, { method: 'PUT' });
  try {
    return await work();
  } finally {
    await fetch(`${hubUrl}/enableBackgroundTriggers`, { method: 'PUT' });
  }
}
