import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '../../../domain/money';
import { computeLoan, type LoanTerms } from '../../../domain/pricing/costs';
import { wordRupees } from '../../../domain/wording/figures';
import { useLanguage } from '../../hooks/useLanguage';
import NumberStepper from '../kit/NumberStepper';
import Slab from '../kit/Slab';
import Words from '../kit/Words';

const RANGES = {
  downPaymentPercent: { min: 10, max: 90, step: 5 },
  annualRatePercent: { min: 5, max: 15, step: 0.25 },
  years: { min: 1, max: 30, step: 1 },
};

export default function EmiSlab({ price }: { price: number }): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const [terms, setTerms] = useState<LoanTerms>({
    downPaymentPercent: 20,
    annualRatePercent: 8.5,
    years: 20,
  });
  const { principal, emi } = computeLoan(price, terms);
  const valueTexts = {
    downPaymentPercent: `${terms.downPaymentPercent}% · ${wordRupees(price - principal, lang)}`,
    annualRatePercent: `${terms.annualRatePercent}%`,
    years: String(terms.years),
  };

  return (
    <Slab
      title={t('pricing.emi')}
      note={t('pricing.loan', { amount: wordRupees(principal, lang) })}>
      <Words type="figure" aria-live="polite">
        {formatRupees(emi)}
      </Words>
      {(Object.keys(RANGES) as (keyof LoanTerms)[]).map(name => (
        <NumberStepper
          key={name}
          label={t(`pricing.terms.${name}`)}
          value={terms[name]}
          valueText={valueTexts[name]}
          range={RANGES[name]}
          onChange={value => setTerms({ ...terms, [name]: value })}
        />
      ))}
    </Slab>
  );
}
