import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Listing } from '../../../domain/listing/listing';
import { REPORT_SECTIONS, SECTION_CHECKS } from '../../../domain/titleReport/checks';
import type { TitleFindings } from '../../../domain/titleReport/findings';
import { useFindingsForm } from '../../hooks/useFindingsForm';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { wordDate } from '../../i18n/dates';
import type { Dossier } from '../../services/listings';
import { useDeclineOrderMutation, useRecordFindingsMutation } from '../../store/api/reportApi';
import { findingDraftChanged } from '../../store/slices/findingDraftsSlice';
import ActionButton from '../kit/ActionButton';
import ButtonRow from '../kit/ButtonRow';
import Notice from '../kit/Notice';
import Page from '../kit/Page';
import RefusalNotice from '../kit/RefusalNotice';
import Scroller from '../kit/Scroller';
import Words from '../kit/Words';
import Headline from '../listing/Headline';
import ClaimsSlab from './ClaimsSlab';
import FindingFields from './FindingFields';
import ReasonSheet from './ReasonSheet';

interface Props {
  orderId: string;
  dossier: Dossier & { listing: Listing };
  earlier: TitleFindings | null;
}

export default function OrderCase({ orderId, dossier, earlier }: Props): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { id: listingId, revision } = dossier.listing;
  const { form, isDraftOutdated } = useFindingsForm(dossier.listing, earlier?.findings);
  const [recordFindings, { isLoading, error }] = useRecordFindingsMutation();
  const [declineOrder] = useDeclineOrderMutation();
  const [isDeclining, setIsDeclining] = useState(false);

  const closeCase = (message: string): void => {
    toast.success(message);
    navigation.goBack();
    dispatch(findingDraftChanged({ listingId, draft: null }));
  };
  const sendFindings = form.handleSubmit(
    async findings => {
      if (!(await recordFindings({ listingId, revision, findings })).error)
        closeCase(t('review.reportSent'));
    },
    () => toast.warning(t('review.findingsNeeded')),
  );

  const footer = (
    <>
      <RefusalNotice error={error} />
      <ButtonRow>
        <ActionButton
          fill
          needsNetwork
          look="quiet"
          label={t('review.cannotFulfil')}
          onPress={() => setIsDeclining(true)}
        />
        <ActionButton
          fill
          needsNetwork
          label={t('review.sendReport')}
          busy={isLoading}
          onPress={sendFindings}
        />
      </ButtonRow>
    </>
  );

  return (
    <Page title={t('reportWords.title')} footer={footer}>
      <Scroller>
        {isDraftOutdated && <Notice tone="caution" text={t('review.draftOutdated')} />}
        <Headline details={dossier.listing} />
        <ClaimsSlab {...dossier} />
        {earlier && (
          <Notice
            tone="info"
            text={t('review.recheck', { date: wordDate(earlier.recordedAt, lang) })}
          />
        )}
        {REPORT_SECTIONS.map(section => (
          <Fragment key={section}>
            <Words type="section" role="heading">
              {t(`reportWords.sections.${section}`)}
            </Words>
            {SECTION_CHECKS[section].map(check => (
              <FindingFields key={check} form={form} check={check} />
            ))}
          </Fragment>
        ))}
      </Scroller>
      {isDeclining && (
        <ReasonSheet
          title={t('review.cannotFulfil')}
          text={t('review.cannotFulfilText')}
          onConfirm={reason =>
            declineOrder({ orderId, reason })
              .unwrap()
              .then(() => closeCase(t('review.orderDeclined')))
          }
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Page>
  );
}
