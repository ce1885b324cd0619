import { HOUR } from '../../../domain/time';
import { SAMPLE_ACCOUNTS, type SampleAccount } from '../accounts';
import { OTHER_SEEKERS } from './people';

export interface SampleConversation {
  buyer: SampleAccount;
  seller: SampleAccount;
  /** Index into the seller's live listings, newest first. */
  listingIndex: number;
  /** Milliseconds since the last message. */
  age: number;
  /** Oldest first. The parties alternate, starting with the buyer. */
  texts: string[];
  /** Whether the seller proposes a visit after the last message. */
  hasVisit?: boolean;
}

const { seeker, owner, agent } = SAMPLE_ACCOUNTS;

export const SAMPLE_CONVERSATIONS: SampleConversation[] = [
  {
    buyer: seeker,
    seller: owner,
    listingIndex: 0,
    age: HOUR,
    texts: [
      'Is it still available?',
      'Yes, it is vacant now.',
      'Good. Is there municipal water, or only a borewell?',
      'Both. Do come and see it, I will keep the papers ready.',
    ],
    hasVisit: true,
  },
  {
    buyer: seeker,
    seller: agent,
    listingIndex: 0,
    age: 5 * HOUR,
    texts: ['Is the price negotiable?', 'A little. I am speaking to the owner today.'],
  },
  {
    buyer: OTHER_SEEKERS.telugu,
    seller: owner,
    listingIndex: 0,
    age: 3 * HOUR,
    texts: ['నమస్తే అండీ. ఈ ఆదివారం ఇల్లు చూడవచ్చా?'],
  },
  {
    buyer: OTHER_SEEKERS.hindi,
    seller: agent,
    listingIndex: 0,
    age: 2 * HOUR,
    texts: ['क्या यह अभी उपलब्ध है?', 'जी हाँ, उपलब्ध है।', 'ब्रोकरेज कितना लगेगा?'],
  },
  {
    buyer: OTHER_SEEKERS.telugu,
    seller: agent,
    listingIndex: 1,
    age: 20 * HOUR,
    texts: ['దగ్గరలో మంచి స్కూళ్లు ఉన్నాయా?'],
  },
];
