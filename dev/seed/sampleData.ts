import { DAY, HOUR } from '../../domain/time';
import { replaceWaterLayer } from '../../functions/src/services/water/waterLayers';
import { SAMPLE_ACCOUNTS } from './accounts';
import { APPLICANTS, OTHER_BUILDERS, OTHER_SEEKERS, OTHER_SELLERS } from './catalogue/people';
import { createSampleLakes, SAMPLE_WATER_SOURCE } from './catalogue/sampleLakes';
import { sampleListings } from './catalogue/sampleListings';
import { seedContext } from './plant/context';
import { plantAccount, plantApplication } from './plant/plantAccount';
import { carryOut } from './plant/plantListing';
import { prepareSubmission } from './plant/prepareSubmission';
import { seedSampleActivity, type SeededListing } from './sampleActivity';

/** Fills the current stack, which must not hold the sample accounts yet. */
export async function seedSampleData(): Promise<void> {
  const now = seedContext().ports.now();
  const listings = sampleListings(now).map(plan => ({ plan, files: prepareSubmission(plan) }));

  async function writeDocuments(): Promise<void> {
    const accounts = [
      ...Object.values(SAMPLE_ACCOUNTS),
      ...Object.values(OTHER_SEEKERS),
      ...OTHER_SELLERS,
      ...OTHER_BUILDERS,
    ];
    await Promise.all(accounts.map(account => plantAccount(account, now - 60 * DAY)));
    await replaceWaterLayer(
      seedContext(),
      createSampleLakes(listings.map(({ plan }) => plan)),
      SAMPLE_WATER_SOURCE,
    );
    const seededListings: SeededListing[] = [];
    // One at a time: in the emulator, transactions that query a collection lock each other out.
    for (const { plan, files } of listings) {
      const submission = await files;
      await carryOut(plan, submission);
      seededListings.push({ plan, submission });
    }
    await seedSampleActivity(seededListings, now);
    for (const [account, sellerKind] of APPLICANTS) {
      await plantApplication(await plantAccount(account, now - DAY), sellerKind, now - 3 * HOUR);
    }
  }

  await Promise.all([writeDocuments(), ...listings.map(({ files }) => files)]);
}
