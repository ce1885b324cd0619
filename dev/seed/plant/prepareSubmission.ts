import {
  papersNeeded,
  submissionSchema,
  type Ownership,
  type PaperKind,
  type Submission,
} from '../../../domain/listing/submission';
import { CLIENT_NAMES } from '../catalogue/people';
import { createChance } from '../pictures/chance';
import { plantPaper, plantPhoto, plantVideo } from './files';
import type { ListingPlan } from './listingPlan';

const HEADINGS: Record<PaperKind, string> = {
  saleDeed: 'Sale deed',
  earlierDeed: 'Earlier deed',
  encumbranceCertificate: 'Encumbrance certificate',
  taxReceipt: 'Property tax receipt',
  approval: 'Building permission',
  ownerAuthority: "Owner's letter of authority",
  reraCertificate: 'RERA certificate',
  developmentAgreement: 'Development agreement',
};

function inventOwnership({ id, seller, details }: ListingPlan): Ownership {
  const chance = createChance(`ownership of ${id}`);
  const hasDoor = details.type !== 'plot' && !details.isNewLaunch;
  return {
    ownerName: seller.sellerKind === 'agent' ? chance.pick(CLIENT_NAMES) : seller.name,
    surveyNumber: `${chance.integer(11, 480)}/${chance.pick(['1', '2', 'A', 'AA'])}`,
    doorNumber: hasDoor ? [8, 12, 900].map(most => chance.integer(1, most)).join('-') : '',
  };
}

/** Only papers that wait for a reviewer describe their property. The rest can be drawn once. */
function paperLines({ status, details }: ListingPlan, ownership: Ownership): string[] {
  const owner = `Owner: ${ownership.ownerName}`;
  if (status !== 'pending') return [owner];
  return [
    owner,
    `Property: ${details.address}`,
    `Locality: ${details.locality}`,
    `Survey number: ${ownership.surveyNumber}`,
    `Area: ${details.areaSqft} sq ft`,
    ...(details.reraId ? [`RERA number: ${details.reraId}`] : []),
  ];
}

/** Uploads a listing's files as its seller, and gives what the app would then send. */
export async function prepareSubmission(plan: ListingPlan): Promise<Submission> {
  const { seller, details, pictures } = plan;
  const ownership = inventOwnership(plan);
  const photos = await Promise.all(
    pictures.map(async (picture, index) => ({
      id: `photo-${index + 1}`,
      kind: 'photo',
      ...(await plantPhoto(seller.id, picture)),
    })),
  );
  const videos = plan.hasVideo
    ? [{ id: 'tour', kind: 'video', storagePath: await plantVideo(seller.id), thumbPath: null }]
    : [];
  const media = [...photos, ...videos];
  const papers = await Promise.all(
    papersNeeded(details, seller.sellerKind)
      .flatMap(alternatives => alternatives.slice(0, 1))
      .map(async kind => ({
        id: kind,
        kind,
        storagePath: await plantPaper(seller.id, HEADINGS[kind], paperLines(plan, ownership)),
      })),
  );
  return submissionSchema.validateSync({ details, ownership, media, papers }, { strict: true });
}
