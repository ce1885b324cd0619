import { useState, type ReactElement } from 'react';
import icon from '../icon.svg';
import AccountsSection from './AccountsSection';
import InboxSection from './InboxSection';
import PhoneFrame from './PhoneFrame';
import { SCREEN_SIZES, type Desk } from './phones';
import PhonesSection from './PhonesSection';
import StoreSection from './StoreSection';
import VoiceSection from './VoiceSection';

export default function Preview(): ReactElement {
  const [desk, setDesk] = useState<Desk>({ phones: [1], chosen: 1, size: SCREEN_SIZES[0] });

  return (
    <div className="preview">
      <main className="desk">
        {desk.phones.map(phone => (
          <PhoneFrame key={phone} phone={phone} size={desk.size} />
        ))}
      </main>
      <aside className="panel">
        <header>
          <img src={icon} alt="" width={44} height={44} />
          <div>
            <h1>Pakka preview</h1>
            <p className="note">The real app, on local Firebase emulators.</p>
          </div>
        </header>
        <PhonesSection desk={desk} onChange={setDesk} />
        <AccountsSection desk={desk} onChoose={chosen => setDesk({ ...desk, chosen })} />
        <StoreSection />
        <InboxSection />
        <VoiceSection />
      </aside>
    </div>
  );
}
