import type { ReactElement } from 'react';
import { formatMobile } from '../../../domain/phone';
import { readInbox } from '../../readInbox';
import Section from './Section';
import { usePolling } from './usePolling';

const MESSAGES_SHOWN = 5;

export default function InboxSection(): ReactElement {
  const inbox = usePolling(readInbox);
  const reachable = inbox !== null;
  const messages = inbox?.slice(0, MESSAGES_SHOWN) ?? [];

  return (
    <Section title="SMS inbox">
      {!reachable && (
        <p className="problem">
          The inbox did not answer. Check that npm run dev is still running.
        </p>
      )}
      {reachable && messages.length === 0 && (
        <p className="note">
          Type any Indian mobile number into the app, and its code arrives here.
        </p>
      )}
      <ul aria-live="polite">
        {messages.map(({ phone, text, sentAt }) => (
          <li key={`${phone} ${sentAt}`} className="sms">
            <div className="row">
              <strong>{formatMobile(phone)}</strong>
              <span className="note">{new Date(sentAt).toLocaleTimeString()}</span>
            </div>
            <p>{text}</p>
          </li>
        ))}
      </ul>
    </Section>
  );
}
