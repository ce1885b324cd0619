import type { ReactElement } from 'react';
import { listTransactions, saveTransaction } from '../../billing/storeApi';
import Section from './Section';
import { usePolling } from './usePolling';

const MAX_SHOWN = 3;

export default function StoreSection(): ReactElement | null {
  const transactions = usePolling(listTransactions)?.slice(-MAX_SHOWN) ?? [];
  if (transactions.length === 0) return null;

  return (
    <Section title="Test store">
      <ul>
        {transactions.map(({ id, deviceId, status }) => (
          <li key={id} className="row">
            <span>
              {deviceId}: {status}
            </span>
            {status !== 'refunded' && (
              <button
                className="action"
                onClick={() =>
                  saveTransaction(window.location.origin, {
                    id,
                    status: status === 'pending' ? 'paid' : 'refunded',
                  })
                }>
                {status === 'pending' ? 'Settle' : 'Refund'}
              </button>
            )}
          </li>
        ))}
      </ul>
    </Section>
  );
}
