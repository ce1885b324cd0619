import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { checkedChanges } from '../../../domain/listing/lifecycle';
import { deriveFields } from '../../../domain/listing/listing';
import { useProfile } from '../../contexts/ProfileContext';
import type { ListingEditor } from '../../hooks/useListingEditor';
import { useAppDispatch } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { toSubmission } from '../../services/listingGaps';
import { useSellerListingsQuery, useSubmitListingMutation } from '../../store/api/sellerApi';
import { closeDraft } from '../../store/effects/drafts';
import type { Draft } from '../../store/slices/draftsSlice';
import ActionButton from '../kit/ActionButton';
import Notice from '../kit/Notice';
import Page from '../kit/Page';
import RefusalNotice from '../kit/RefusalNotice';
import Scroller from '../kit/Scroller';
import DetailsSlab from '../listing/DetailsSlab';
import Gallery from '../listing/Gallery';
import Headline from '../listing/Headline';
import MapSlab from '../listing/MapSlab';
import VerificationNotice from '../seller/VerificationNotice';
import GapList from './GapList';

interface Props {
  draft: Draft;
  editor: ListingEditor;
}

/** The listing as buyers will see it, or else what it still lacks. */
export default function Preview({ draft, editor }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const seller = useProfile();
  const { listingId, values, submitted } = draft;
  const attached = editor.attachments.all;
  const [submitListing, { isLoading, isSuccess, originalArgs, error }] = useSubmitListingMutation();
  const isLive =
    useSellerListingsQuery(seller.id).data?.find(({ id }) => id === listingId)?.status === 'live';

  // Once it is sent its files are let go, but it is still on the screen that slides away.
  const submission = isSuccess ? originalArgs : toSubmission(values, attached, editor.gaps);
  const changes = submitted && submission ? checkedChanges(submitted, submission) : [];

  const submit = async (): Promise<void> => {
    const { data } = submission ? await submitListing({ ...submission, listingId }) : {};
    if (!data) return;
    navigation.goBack();
    toast.success(t(`editor.sent.${data.status}`));
    dispatch(closeDraft(listingId));
  };

  const footer = (
    <>
      {isLive && changes.length > 0 && (
        <Notice
          tone="caution"
          text={t('editor.backToReview', {
            parts: changes.map(part => t(`listing.fields.${part}`)).join(', '),
          })}
        />
      )}
      <RefusalNotice error={error} />
      <ActionButton
        needsNetwork
        label={t(isLive && changes.length === 0 ? 'editor.save' : 'editor.submit')}
        busy={isLoading}
        disabled={!submission || !seller.sellerVerified}
        onPress={submit}
      />
    </>
  );

  return (
    <Page title={t('editor.preview')} footer={footer} onBack={() => editor.goTo('files')}>
      <Scroller>
        <VerificationNotice />
        {submission ? (
          <>
            <Gallery
              media={submission.media.map(item => ({
                ...item,
                durationSec: attached.find(({ id }) => id === item.id)?.durationSec ?? null,
              }))}
            />
            <Headline details={submission.details} />
            <DetailsSlab details={submission.details} />
            <MapSlab listing={{ ...submission.details, ...deriveFields(submission.details) }} />
          </>
        ) : (
          <GapList gaps={editor.gaps} onMend={editor.mend} />
        )}
      </Scroller>
    </Page>
  );
}
