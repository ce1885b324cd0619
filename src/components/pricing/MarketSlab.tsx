import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localityLabel } from '../../../domain/localities/localities';
import {
  classifyRate,
  getMarketKey,
  summarizeRates,
  type MarketSegment,
} from '../../../domain/pricing/marketRates';
import { formatRateRange, wordRate } from '../../../domain/wording/figures';
import { useLanguage } from '../../hooks/useLanguage';
import { useMarketRatesQuery } from '../../store/api/searchApi';
import Column from '../kit/Column';
import Pill from '../kit/Pill';
import Slab from '../kit/Slab';
import Words from '../kit/Words';
import RateChart from './RateChart';

const POSITION_TONES = { below: 'info', within: 'good', above: 'caution' } as const;

interface Props {
  listingId: string;
  segment: MarketSegment;
  /** Null while a seller has not typed both price and area. */
  rate: number | null;
}

/** Renders nothing where there are too few comparable listings. */
export default function MarketSlab({ listingId, segment, rate }: Props): ReactElement | null {
  const { t } = useTranslation();
  const lang = useLanguage();
  const summary = summarizeRates(useMarketRatesQuery(getMarketKey(segment)).currentData, listingId);
  if (!summary) return null;

  const range = t('pricing.typical', { range: formatRateRange(summary, segment.mode, lang) });
  const position = rate !== null && classifyRate(rate, summary);
  return (
    <Slab
      title={t('pricing.fair')}
      note={t('pricing.basis', {
        total: summary.rates.length,
        locality: localityLabel(segment.locality, lang),
      })}>
      {position && (
        <Pill dot tone={POSITION_TONES[position]} label={t(`pricing.positions.${position}`)} />
      )}
      <RateChart summary={summary} rate={rate} label={range} />
      <Column>
        <Words type="smallStrong">{range}</Words>
        {rate !== null && (
          <Words type="small">
            {t('pricing.thisListing', {
              rate: wordRate({ price: rate, areaSqft: 1, mode: segment.mode }, lang),
            })}
          </Words>
        )}
      </Column>
    </Slab>
  );
}
