import { randomUUID } from 'node:crypto';
import { DETAIL_FIELDS } from '../../domain/listing/details';

export const ALL_CLEAR = { reraStatus: 'pass', waterBodyStatus: 'clear', ownershipStatus: 'pass' };

const FLAT = {
  ...Object.fromEntries(DETAIL_FIELDS.map(field => [field, null])),
  type: 'apartment',
  mode: 'sale',
  isNewLaunch: false,
  locality: 'Kondapur',
  address: 'Botanical Garden Road',
  areaSqft: 1200,
  price: 60_00_000,
  bhk: 2,
  title: 'Bright corner flat',
  description: '',
};

/** Takes listings through their life by the real calls of a `testBackend()`. */
export function listingSteps({ call, media, addSeller, addReviewer, read }) {
  const photo = (user, facts) => ({
    id: randomUUID(),
    kind: 'photo',
    storagePath: media.upload(user, 'photo', facts),
    thumbPath: media.upload(user, 'photo'),
  });
  const video = (user, facts) => ({
    id: randomUUID(),
    kind: 'video',
    storagePath: media.upload(user, 'video', facts),
    thumbPath: null,
  });
  const paper = (user, kind = 'saleDeed', facts) => ({
    id: randomUUID(),
    kind,
    storagePath: media.upload(user, 'paper', facts),
  });
  const submissionBy = (seller, details = {}) => ({
    listingId: randomUUID(),
    details: { ...FLAT, ...details },
    ownership: { ownerName: 'Meera Varma', surveyNumber: '41/A', doorNumber: '' },
    media: [photo(seller), photo(seller)],
    papers: [paper(seller), paper(seller, 'reraCertificate')],
  });
  const decide = (reviewer, { listingId }, review = {}) =>
    call(
      'decideListing',
      { listingId, revision: 1, checks: ALL_CLEAR, note: '', verdict: 'approve', ...review },
      reviewer,
    );

  async function pendingListing(details) {
    const seller = await addSeller();
    const input = submissionBy(seller, details);
    await call('submitListing', input, seller);
    return { seller, input, stored: () => read(`listings/${input.listingId}`) };
  }

  async function liveListing(details) {
    const listing = await pendingListing(details);
    await decide(await addReviewer(), listing.input);
    return listing;
  }

  return { photo, video, paper, submissionBy, decide, pendingListing, liveListing };
}
