import { DAY, HOUR } from '../../domain/time';
import { replaceWaterLayer } from '../../functions/src/services/water/waterLayers';
import { SAMPLE_ACCOUNTS } from './accounts';
import { APPLICANTS, OTHER_BUILDERS, OTHER_SELLERS } from './catalogue/people';
import { createSampleLakes, SAMPLE_WATER_SOURCE } from './catalogue/sampleLakes';
import { sampleListings } from './catalogue/sampleListings';
import { seedContext } from './plant/context';
import { plantAccount, plantApplication } from './plant/plantAccount';
import { carryOut } from './plant/plantListing';
import { prepareSubmission } from './plant/prepareSubmission';

/** Fills the current stack, which must not hold the sample accounts yet. */
export async function seedSampleData(): Promise<void> {
  const now = seedContext().ports.now();
  const listings = sampleListings(now).map(plan => ({ plan, files: prepareSubmission(plan) }));

  async function writeDocuments(): Promise<void> {
    const accounts = [...Object.values(SAMPLE_ACCOUNTS), ...OTHER_SELLERS, ...OTHER_BUILDERS];
    await Promise.all(accounts.map(account => plantAccount(account, now - 60 * DAY)));
    await replaceWaterLayer(
      seedContext(),
      createSampleLakes(listings.map(({ plan }) => plan)),
      SAMPLE_WATER_SOURCE,
    );
    // One at a time: in the emulator, transactions that query a collection lock each other out.
    for (const { plan, files } of listings) await carryOut(plan, await files);
    for (const [account, sellerKind] of APPLICANTS) {
      await plantApplication(await plantAccount(account, now - DAY), sellerKind, now - 3 * HOUR);
    }
  }

  await Promise.all([writeDocuments(), ...listings.map(({ files }) => files)]);
}
