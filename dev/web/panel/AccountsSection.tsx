import { useState, type ReactElement } from 'react';
import { formatMobile } from '../../../domain/phone';
import { SAMPLE_ACCOUNTS, type SampleAccount } from '../../seed/accounts';
import Choice from './Choice';
import { failureInWords, type Failure } from './failureInWords';
import { appOn, phoneLabel, type Desk } from './phones';
import Section from './Section';

interface Props {
  desk: Desk;
  onChoose: (phone: number) => void;
}

interface Progress {
  state: 'ready' | 'busy' | 'failed';
  text: string;
}

export default function AccountsSection({ desk, onChoose }: Props): ReactElement {
  const { phones, chosen } = desk;
  const [{ state, text }, setProgress] = useState<Progress>({
    state: 'ready',
    text: 'One click asks for a code, reads it and signs in.',
  });

  async function signIn({ name, phone }: SampleAccount): Promise<void> {
    setProgress({ state: 'busy', text: `Signing in as ${name}…` });
    try {
      await appOn(chosen).signIn(phone);
      setProgress({ state: 'ready', text: `${phoneLabel(chosen)} signed in as ${name}.` });
    } catch (error) {
      setProgress({ state: 'failed', text: failureInWords(error as Failure) });
    }
  }

  const phoneChoice = phones.length > 1 && (
    <Choice
      label="Phone to sign in"
      options={phones}
      chosen={chosen}
      nameOf={phoneLabel}
      onChoose={onChoose}
    />
  );

  return (
    <Section title="Sample accounts" control={phoneChoice}>
      <ul>
        {Object.entries(SAMPLE_ACCOUNTS).map(([part, account]) => (
          <li key={part}>
            <button className="account" disabled={state === 'busy'} onClick={() => signIn(account)}>
              <span className="tag">{part}</span>
              <strong>{account.name}</strong>
              <span className="note">{formatMobile(account.phone)}</span>
            </button>
          </li>
        ))}
      </ul>
      <p role="status" className={state === 'failed' ? 'problem' : 'note'}>
        {text}
      </p>
    </Section>
  );
}
