import { array, object, type InferType } from 'yup';
import { choiceField, nameField, problem, reraIdField, storagePathField } from './fields';
import type { Millis } from './time';
import { SELLER_KINDS, type SellerKind } from './user';

/** Aadhaar numbers must not be kept, so only the masked card is taken and no field holds one. */
export const ID_KINDS = ['maskedAadhaar', 'pan', 'passport', 'drivingLicence', 'voterId'] as const;
export type IdKind = (typeof ID_KINDS)[number];

const PROOF_KINDS = ['photoId', 'agentCertificate', 'companyPapers'] as const;
export type ProofKind = (typeof PROOF_KINDS)[number];

export const PROOFS_NEEDED: Record<SellerKind, readonly ProofKind[]> = {
  owner: ['photoId'],
  agent: ['photoId', 'agentCertificate'],
  builder: ['photoId', 'companyPapers'],
};

export const applicantSchema = object({
  sellerKind: choiceField(SELLER_KINDS),
  /** As on the ID, or the company's name for a builder. */
  name: nameField(),
  idKind: choiceField(ID_KINDS),
  agentReraId: reraIdField('agent').when('sellerKind', ([kind], schema) =>
    kind === 'agent'
      ? schema.required(problem('required'))
      : schema.transform(() => null).oneOf([null], problem('notApplicable')),
  ),
});
export type Applicant = InferType<typeof applicantSchema>;

export const applicationSchema = applicantSchema.shape({
  proofs: array(object({ kind: choiceField(PROOF_KINDS), storagePath: storagePathField() }).exact())
    .required()
    .when('sellerKind', ([kind], schema) =>
      schema.test('complete', problem('paperMissing'), proofs => {
        const needed = SELLER_KINDS.includes(kind) ? PROOFS_NEEDED[kind as SellerKind] : [];
        return (
          proofs.length === needed.length &&
          needed.every(need => proofs.some(proof => proof?.kind === need))
        );
      }),
    ),
});

export interface Proof {
  kind: ProofKind;
  storagePath: string;
  contentType: string;
}

/** `sellerApplications/{userId}` */
export interface SellerApplication<Time = Millis> extends Applicant {
  userId: string;
  proofs: Proof[];
  status: 'pending' | 'verified' | 'refused';
  /** Counts submissions. A decision names the one that the reviewer saw. */
  revision: number;
  refuseReason: string | null;
  submittedAt: Time;
  decidedAt: Time | null;
}
