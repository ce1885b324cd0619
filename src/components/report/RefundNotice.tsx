import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportPurchase } from '../../../domain/titleReport/purchase';
import Notice from '../kit/Notice';

export default function RefundNotice({ purchase }: { purchase: ReportPurchase }): ReactElement {
  const { t } = useTranslation();
  const { state, failureReason, refundStep } = purchase;
  const step = state === 'failed' && refundStep ? refundStep : 'done';
  const sentences = [
    failureReason && t(`report.failures.${failureReason}`),
    t(`report.refunds.${step}`),
  ];
  return (
    <Notice
      tone={step === 'done' ? 'info' : 'caution'}
      text={sentences.filter(Boolean).join(' ')}
    />
  );
}
