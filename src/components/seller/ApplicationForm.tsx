import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ID_KINDS, type SellerApplication } from '../../../domain/sellerApplication';
import { MAX_NAME_LENGTH, SELLER_KINDS } from '../../../domain/user';
import { useSellerApplication } from '../../hooks/useSellerApplication';
import AddPaperRow from '../files/AddPaperRow';
import AttachmentRow from '../files/AttachmentRow';
import FormChoices from '../form/FormChoices';
import FormSelect from '../form/FormSelect';
import FormText from '../form/FormText';
import ActionButton from '../kit/ActionButton';
import Notice from '../kit/Notice';
import Page from '../kit/Page';
import RefusalNotice from '../kit/RefusalNotice';
import Scroller from '../kit/Scroller';
import Slab from '../kit/Slab';

export default function ApplicationForm({
  earlier,
}: {
  earlier: SellerApplication | null;
}): ReactElement {
  const { t } = useTranslation();
  const { form, slots, attachments, papersProblem, submit, sending, error } =
    useSellerApplication(earlier);
  const { control } = form;
  const { sellerKind, idKind } = form.watch();

  const footer = (
    <>
      {!!papersProblem && <Notice tone="bad" text={papersProblem} />}
      <RefusalNotice error={error} />
      <ActionButton needsNetwork label={t('verification.submit')} busy={sending} onPress={submit} />
    </>
  );

  return (
    <Page title={t('verification.title')} footer={footer}>
      <Scroller>
        {!!earlier?.refuseReason && (
          <Notice
            tone="bad"
            text={t('verification.refusedText', { reason: earlier.refuseReason })}
          />
        )}
        <Slab gap="lg" title={t('verification.heading')} note={t('verification.privacy')}>
          <FormChoices
            segmented
            control={control}
            name="sellerKind"
            label={t('verification.sellerKind')}
            values={SELLER_KINDS}
            labelOf={kind => t(`words.sellerKind.${kind}`)}
          />
          <FormText
            control={control}
            name="name"
            label={t(sellerKind === 'builder' ? 'verification.companyName' : 'verification.name')}
            hint={t('verification.nameHint')}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
          />
          {sellerKind === 'agent' && (
            <FormText
              control={control}
              name="agentReraId"
              label={t('verification.agentReraId')}
              hint={t('problems.reraAgentFormat')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
          <FormSelect
            control={control}
            name="idKind"
            label={t('verification.idKind')}
            hint={idKind === 'maskedAadhaar' ? t('verification.maskHint') : undefined}
            values={ID_KINDS}
            labelOf={kind => t(`verification.idKinds.${kind}`)}
          />
          {slots.map(({ kind, attachment }) =>
            attachment ? (
              <AttachmentRow key={kind} attachment={attachment} />
            ) : (
              <AddPaperRow
                key={kind}
                needed
                label={t(`files.kinds.${kind}`)}
                kinds={[kind]}
                attachments={attachments}
              />
            ),
          )}
        </Slab>
      </Scroller>
    </Page>
  );
}
