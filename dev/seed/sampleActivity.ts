import type { Submission } from '../../domain/listing/submission';
import { listVisitSlots } from '../../domain/messaging/visit';
import { DAY, HOUR, type Millis } from '../../domain/time';
import { submitFlag } from '../../functions/src/services/flags/submitFlag';
import { countView } from '../../functions/src/services/listings/countView';
import { updateVisit } from '../../functions/src/services/messaging/visits';
import { SAMPLE_ACCOUNTS, type SampleAccount } from './accounts';
import { SAMPLE_CONVERSATIONS } from './catalogue/conversations';
import { OTHER_SEEKERS, OTHER_SELLERS } from './catalogue/people';
import { createChance } from './pictures/chance';
import { seedContext } from './plant/context';
import type { ListingPlan } from './plant/listingPlan';
import { readMember } from './plant/plantAccount';
import { carryOut } from './plant/plantListing';
import { seedThread } from './plant/seedThread';

export interface SeededListing {
  plan: ListingPlan;
  submission: Submission;
}

const PRICE_CUT = 3_00_000;
/** Each view is a transaction, so views on every listing would slow the first start. */
const VIEWED_LISTINGS_PER_SELLER = 8;
const VIEW_DAY_COUNT = 7;
const MAX_DAILY_VIEWS = 5;

const { owner, agent, builder } = SAMPLE_ACCOUNTS;

/** Newest first. */
const filterLiveListings = (listings: SeededListing[], seller: SampleAccount): SeededListing[] =>
  listings
    .filter(({ plan }) => plan.status === 'live' && plan.seller.id === seller.id)
    .sort((a, b) => b.plan.at - a.plan.at);

function getLiveListing(
  listings: SeededListing[],
  seller: SampleAccount,
  index: number,
): SeededListing {
  const listing = filterLiveListings(listings, seller)[index];
  if (!listing) throw new Error(`Seller ${seller.id} has no live listing at index ${index}.`);
  return listing;
}

async function seedViews(listings: SeededListing[], now: Millis): Promise<void> {
  const viewers = await Promise.all(OTHER_SELLERS.map(({ id }) => readMember(id)));

  async function seedListingViews({ plan }: SeededListing): Promise<void> {
    const chance = createChance(`views of ${plan.id}`);
    for (let viewedAt = now - (VIEW_DAY_COUNT - 1) * DAY; viewedAt <= now; viewedAt += DAY) {
      if (viewedAt < plan.at) continue;
      for (const viewer of viewers.slice(0, chance.integer(1, MAX_DAILY_VIEWS))) {
        await countView(seedContext(viewedAt), viewer, { listingId: plan.id });
      }
    }
  }

  const viewedListings = [owner, agent, builder].flatMap(seller =>
    filterLiveListings(listings, seller).slice(0, VIEWED_LISTINGS_PER_SELLER),
  );
  await Promise.all(viewedListings.map(seedListingViews));
}

async function seedConversations(listings: SeededListing[], now: Millis): Promise<void> {
  for (const { buyer, seller, listingIndex, age, texts, hasVisit } of SAMPLE_CONVERSATIONS) {
    const threadId = await seedThread({
      buyer: await readMember(buyer.id),
      listingId: getLiveListing(listings, seller, listingIndex).plan.id,
      texts,
      endedAt: now - age,
    });
    // 11:00 on the third day that has slots.
    const startsAt = listVisitSlots(now)[2]?.[3];
    if (hasVisit && startsAt) {
      const proposer = await readMember(seller.id);
      await updateVisit(seedContext(), proposer, { threadId, action: 'propose', startsAt });
    }
  }
}

function seedPriceCut({ plan, submission }: SeededListing, at: Millis): Promise<void> {
  const details = { ...plan.details, price: plan.details.price - PRICE_CUT };
  return carryOut({ ...plan, details, at, revision: 2 }, { ...submission, details });
}

async function seedFlag({ plan }: SeededListing, at: Millis): Promise<void> {
  await submitFlag(seedContext(at), await readMember(OTHER_SEEKERS.hindi.id), {
    kind: 'listing',
    subjectId: plan.id,
    reason: 'sold',
    note: 'The watchman says that it was taken last week.',
  });
}

/** Adds views, conversations, a price cut and a user report through the server's services. */
export async function seedSampleActivity(listings: SeededListing[], now: Millis): Promise<void> {
  await seedViews(listings, now);
  await seedConversations(listings, now);
  await seedPriceCut(getLiveListing(listings, agent, 0), now - HOUR);
  await seedFlag(getLiveListing(listings, agent, 20), now - 4 * HOUR);
}
