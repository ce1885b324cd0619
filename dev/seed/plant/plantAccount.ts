import { randomInt, randomUUID } from 'node:crypto';
import { PROOFS_NEEDED, type ProofKind } from '../../../domain/sellerApplication';
import type { Millis } from '../../../domain/time';
import type { SellerKind } from '../../../domain/user';
import { createProfile, mirrorClaims, type Member } from '../../../functions/src/services/accounts';
import { applyAsSeller } from '../../../functions/src/services/sellers';
import type { SampleAccount } from '../accounts';
import { sampleReraId } from '../catalogue/people';
import { seedContext } from './context';
import { plantPaper } from './files';

const PROOF_HEADINGS: Record<ProofKind, string> = {
  photoId: 'Photo ID',
  agentCertificate: 'RERA agent certificate',
  companyPapers: 'Certificate of incorporation',
};

export async function readMember(id: string): Promise<Member> {
  const member = (await seedContext().collections.users.doc(id).get()).data();
  if (!member) throw new Error(`Plant the account ${id} first.`);
  return member;
}

/** An account that can sign in with its phone number. A `sellerKind` makes it a verified seller. */
export async function plantAccount(
  given: Partial<SampleAccount> = {},
  at?: Millis,
): Promise<Member> {
  const {
    id = randomUUID(),
    phone = `+9198${randomInt(10_000_000, 100_000_000)}`,
    name = 'Meera Krishnan',
    sellerKind = null,
    roles = sellerKind ? ['seeker', 'seller'] : ['seeker'],
  } = given;
  const context = seedContext(at);
  await context.auth.createUser({ uid: id, phoneNumber: phone });
  await createProfile(context, { id }, { name, role: 'seeker', lang: 'en', acceptsTerms: true });
  await context.collections.users.doc(id).update({
    roles,
    sellerKind,
    sellerVerified: sellerKind !== null,
    verifiedName: sellerKind && name,
  });
  const member = await readMember(id);
  await mirrorClaims(context, member);
  return member;
}

/** Leaves a planted account's application waiting for a reviewer. */
export async function plantApplication(
  applicant: Member,
  sellerKind: SellerKind,
  at?: Millis,
): Promise<void> {
  const { id, name } = applicant;
  const agentReraId = sellerKind === 'agent' ? sampleReraId('agent', 1) : null;
  const proofs = await Promise.all(
    PROOFS_NEEDED[sellerKind].map(async kind => {
      const serial = kind === 'agentCertificate' ? agentReraId : 'SAMPLE';
      const lines = [`Name: ${name}`, `Number: ${serial}`];
      return { kind, storagePath: await plantPaper(id, PROOF_HEADINGS[kind], lines) };
    }),
  );
  const application = { sellerKind, name, idKind: 'pan' as const, agentReraId, proofs };
  await applyAsSeller(seedContext(at), applicant, application);
}
