import type { Language } from '../language';
import type { SearchFilters } from '../search/filters';
import type { Millis } from '../time';
import { EMPTY_REQUEST, type AdvisorRequest } from './request';

export const MAX_TURN_LENGTH = 500;
export const MAX_ADVISED_LISTINGS = 5;

/** What the advisor remembers between turns. */
export interface AdvisorState {
  request: AdvisorRequest;
  /** The listings of the last search. */
  shownIds: string[];
  hasAskedQuestion: boolean;
}

export const createAdvisorState = (lang: Language): AdvisorState => ({
  request: { ...EMPTY_REQUEST, lang },
  shownIds: [],
  hasAskedQuestion: false,
});

/** The smallest change to a request that gives it a match. */
export type Suggestion = Partial<SearchFilters>;

export interface AdvisorReply {
  kind: 'matches' | 'noMatch' | 'question' | 'legal' | 'help';
  text: string;
  listingIds: string[];
  suggestion: Suggestion | null;
}

/** `users/{userId}/advisorTurns/{id}`. Only the server writes it. */
export interface AdvisorTurn<Time = Millis> extends Omit<AdvisorReply, 'kind'> {
  id: string;
  userId: string;
  role: 'user' | 'assistant';
  /** Null on a user's turn. */
  kind: AdvisorReply['kind'] | null;
  lang: Language;
  /** The state before a user's turn, or after the assistant's. */
  state: AdvisorState;
  createdAt: Time;
}
