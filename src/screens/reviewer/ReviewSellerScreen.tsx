import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_REASON_LENGTH } from '../../../domain/listing/review';
import PaperRows from '../../components/files/PaperRows';
import TextField from '../../components/form/TextField';
import ActionButton from '../../components/kit/ActionButton';
import ButtonRow from '../../components/kit/ButtonRow';
import FactTiles from '../../components/kit/FactTiles';
import Page from '../../components/kit/Page';
import RefusalNotice from '../../components/kit/RefusalNotice';
import Scroller from '../../components/kit/Scroller';
import Slab from '../../components/kit/Slab';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { useDecideSellerMutation } from '../../store/api/reviewApi';

const VERDICTS = ['refuse', 'verify'] as const;

export default function ReviewSellerScreen({
  route,
  navigation,
}: ScreenProps<'ReviewSeller'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { userId, revision, name, sellerKind, idKind, agentReraId, proofs } =
    route.params.application;
  const [reason, setReason] = useState('');
  const [decideSeller, { isLoading, error }] = useDecideSellerMutation();

  const decide = async (verdict: (typeof VERDICTS)[number]): Promise<void> => {
    if ((await decideSeller({ userId, revision, verdict, reason: reason.trim() })).error) return;
    toast.success(t(`review.outcomes.${verdict}`));
    navigation.goBack();
  };

  const footer = (
    <>
      <RefusalNotice error={error} />
      <ButtonRow>
        {VERDICTS.map(verdict => (
          <ActionButton
            key={verdict}
            fill
            needsNetwork
            look={verdict === 'verify' ? 'go' : 'quiet'}
            label={t(`review.${verdict}`)}
            disabled={isLoading}
            onPress={() => decide(verdict)}
          />
        ))}
      </ButtonRow>
    </>
  );

  return (
    <Page title={t('review.sellerTitle')} footer={footer}>
      <Scroller>
        <Slab title={t('review.claims')}>
          <FactTiles
            facts={[
              {
                label: t(
                  sellerKind === 'builder' ? 'verification.companyName' : 'verification.name',
                ),
                value: name,
              },
              { label: t('verification.sellerKind'), value: t(`words.sellerKind.${sellerKind}`) },
              { label: t('verification.idKind'), value: t(`verification.idKinds.${idKind}`) },
              { label: t('verification.agentReraId'), value: agentReraId },
            ]}
          />
          <PaperRows papers={proofs} />
        </Slab>
        <Slab>
          <TextField
            multiline
            label={t('review.reason')}
            hint={t('review.reasonHint')}
            maxLength={MAX_REASON_LENGTH}
            value={reason}
            onChangeText={setReason}
          />
        </Slab>
      </Scroller>
    </Page>
  );
}
