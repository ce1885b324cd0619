import { existsSync } from 'node:fs';
import { SECOND } from '../../../domain/time';
import { HOST } from '../../stack/addresses';
import { currentStack, webOrigin } from '../../stack/environment';
import { localPath } from '../../stack/paths';
import { SetupError } from '../../stack/setupError';
import { TABLE_SELLER } from '../catalogue/people';
import { SAMPLE_PERIOD } from '../catalogue/sampleListings';
import { seedContext } from '../plant/context';
import { plantAccount } from '../plant/plantAccount';
import { plantLightListings, type LightListing } from '../plant/plantLightListings';

/** The Admin SDK would go on retrying an emulator that is not there. */
export async function requireRunningStack(): Promise<void> {
  const stack = currentStack();
  const answer = await fetch(`http://${HOST}:${stack.ports.firestore}`, {
    signal: AbortSignal.timeout(5 * SECOND),
  }).catch(() => null);
  if (!answer?.ok || !existsSync(localPath(stack))) {
    throw new SetupError(`Pakka is not running at ${webOrigin(stack)}. Start it with: npm run dev`);
  }
}

/** Dates them before the sample listings, which so stay first on Home. Gives the number added. */
export async function loadListings(
  listings: LightListing[],
  onProgress: (done: number, total: number) => void,
): Promise<number> {
  const { collections, ports } = seedContext();
  const account = await collections.users.doc(TABLE_SELLER.id).get();
  if (!account.exists) await plantAccount(TABLE_SELLER);
  const newestAt = ports.now() - SAMPLE_PERIOD;
  return plantLightListings(listings, { seller: TABLE_SELLER, newestAt, onProgress });
}
