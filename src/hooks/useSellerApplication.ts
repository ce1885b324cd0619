import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  applicantSchema,
  PROOFS_NEEDED,
  type Applicant,
  type IdKind,
  type ProofKind,
  type SellerApplication,
} from '../../domain/sellerApplication';
import type { SellerKind } from '../../domain/user';
import { useProfile } from '../contexts/ProfileContext';
import { APPLICATION, type Attachment } from '../services/attachments';
import { useApplyAsSellerMutation } from '../store/api/accountApi';
import { detach, release } from '../store/effects/attachments';
import { useAttachments, type FormAttachments } from './useAttachments';
import { useSchemaForm } from './useSchemaForm';
import { useAppDispatch } from './useStore';

interface Values {
  sellerKind: SellerKind;
  name: string;
  idKind: IdKind | null;
  agentReraId: string;
}

interface ApplicationForm {
  form: UseFormReturn<Values, unknown, Applicant>;
  /** One for each paper that this kind of seller needs. */
  slots: { kind: ProofKind; attachment: Attachment | undefined }[];
  attachments: FormAttachments;
  /** What is wrong with the papers, once the user has tried to submit. */
  papersProblem: string | undefined;
  submit: () => void;
  sending: boolean;
  error: unknown;
}

export function useSellerApplication(earlier: SellerApplication | null): ApplicationForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const attachments = useAttachments(APPLICATION);
  const [apply, { isLoading, error }] = useApplyAsSellerMutation();
  const initial: Values = {
    sellerKind: earlier?.sellerKind ?? 'owner',
    name: earlier?.name ?? profile.name,
    idKind: earlier?.idKind ?? null,
    agentReraId: earlier?.agentReraId ?? '',
  };
  const form = useSchemaForm(applicantSchema, initial);

  const slots = PROOFS_NEEDED[form.watch('sellerKind')].map(kind => ({
    kind,
    attachment: attachments.all.find(attachment => attachment.kind === kind),
  }));
  const used = slots.flatMap(({ attachment }) => attachment ?? []);
  const proofs = slots.flatMap(({ kind, attachment }) =>
    attachment?.file.storagePath ? { kind, storagePath: attachment.file.storagePath } : [],
  );
  const isComplete = proofs.length === slots.length;
  const whyNot = used.length < slots.length ? t('problems.paperMissing') : t('files.unfinished');

  const submit = form.handleSubmit(async applicant => {
    if (!isComplete || (await apply({ ...applicant, proofs })).error) return;
    void dispatch(release(used));
    void dispatch(detach(attachments.all.filter(attachment => !used.includes(attachment))));
  });

  return {
    form,
    slots,
    attachments,
    papersProblem: form.formState.isSubmitted && !isComplete ? whyNot : undefined,
    submit,
    sending: isLoading,
    error,
  };
}
