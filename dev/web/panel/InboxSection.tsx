import { useEffect, useState, type ReactElement } from 'react';
import { formatMobile } from '../../../domain/phone';
import { SECOND } from '../../../domain/time';
import { readInbox, type Sms } from '../../readInbox';
import Section from './Section';

const MESSAGES_SHOWN = 5;

export default function InboxSection(): ReactElement {
  const [messages, setMessages] = useState<Sms[]>([]);
  const [reachable, setReachable] = useState(true);

  useEffect(() => {
    async function refresh(): Promise<void> {
      const inbox = await readInbox(window.location.origin).catch(() => null);
      setReachable(inbox !== null);
      if (inbox) setMessages(inbox.slice(0, MESSAGES_SHOWN));
    }
    void refresh();
    const timer = setInterval(refresh, SECOND);
    return () => clearInterval(timer);
  }, []);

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
