import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DetailField } from '../../../domain/listing/details';
import type { PreviousReview } from '../../../domain/listing/reviewContext';
import type { Submission } from '../../../domain/listing/submission';
import { useLanguage } from '../../hooks/useLanguage';
import { wordDetail } from '../../i18n/wordDetail';
import Column from '../kit/Column';
import FactTiles from '../kit/FactTiles';
import Slab from '../kit/Slab';
import Words from '../kit/Words';

type Claims = Pick<Submission, 'details' | 'ownership'>;

export default function ChangesSlab({
  previous,
  ...current
}: Claims & { previous: PreviousReview }): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const formatValue = (part: DetailField | 'ownership', { details, ownership }: Claims): string =>
    part === 'ownership'
      ? [ownership.ownerName, ownership.surveyNumber, ownership.doorNumber]
          .filter(Boolean)
          .join(', ')
      : (wordDetail(t, lang, details, part) ?? t('common.notStated'));

  return (
    <Slab
      title={t('review.changes')}
      note={t(previous.changedParts.length > 0 ? 'review.changesNote' : 'review.noChanges')}>
      {previous.changedParts.map(part => (
        <Column key={part} gap="xs">
          <Words type="smallStrong">{t(`listing.fields.${part}`)}</Words>
          {part === 'papers' || part === 'media' ? (
            <Words type="small" color="muted">
              {t('review.filesChanged')}
            </Words>
          ) : (
            <FactTiles
              facts={[
                { label: t('review.before'), value: formatValue(part, previous) },
                { label: t('review.after'), value: formatValue(part, current) },
              ]}
            />
          )}
        </Column>
      ))}
    </Slab>
  );
}
