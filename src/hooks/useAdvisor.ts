import { useState } from 'react';
import type { AdvisorTurn } from '../../domain/advisor/turn';
import type { CallInput } from '../../domain/calls/contract';
import type { Language } from '../../domain/language';
import { buildAdvisorTurnsQuery } from '../../domain/queries/advisorQueries';
import { useProfile } from '../contexts/ProfileContext';
import { useServices } from '../contexts/ServicesContext';
import { newId } from '../services/documents';
import { useAskAdvisorMutation } from '../store/api/advisorApi';
import { useComposerText } from './useComposerText';
import { useHistory, type History } from './useHistory';
import { useToast } from './useToast';

export const ADVISOR_CONVERSATION_ID = 'advisor';

type TurnInput = CallInput<'askAdvisor'>;

/** A turn that has been sent and is not in the history yet. */
export interface PendingTurn extends Pick<AdvisorTurn, 'id' | 'text'> {
  role: 'pending';
}

export interface Advisor {
  history: History<AdvisorTurn>;
  /** Oldest first. */
  turns: (AdvisorTurn | PendingTurn)[];
  isBusy: boolean;
  sendTurn: (text: string, kind?: TurnInput['kind']) => Promise<void>;
}

export function useAdvisor(lang: Language | null): Advisor {
  const { firebase } = useServices();
  const toast = useToast();
  const history = useHistory<AdvisorTurn>(buildAdvisorTurnsQuery(useProfile().id));
  const [, setComposerText] = useComposerText(ADVISOR_CONVERSATION_ID);
  const [askAdvisor, { isLoading, isError, originalArgs }] = useAskAdvisorMutation();
  const [pendingTurn, setPendingTurn] = useState<PendingTurn | null>(null);
  const stored = [...(history.rows ?? [])].reverse();
  if (stored.some(({ id }) => id === pendingTurn?.id)) setPendingTurn(null);

  return {
    history,
    turns: pendingTurn ? [...stored, pendingTurn] : stored,
    isBusy: isLoading,
    async sendTurn(text, kind = 'message') {
      // Resending a failed turn reuses its id, in case only the response was lost.
      const isRetry = isError && originalArgs?.text === text;
      const input = isRetry
        ? { ...originalArgs, lang }
        : { turnId: newId(firebase), text, lang, kind };
      setPendingTurn({ id: input.turnId, text, role: 'pending' });
      const { error } = await askAdvisor(input);
      if (!error) return;
      setPendingTurn(null);
      if (kind !== 'suggestion') setComposerText(text);
      toast.failure(error);
    },
  };
}
