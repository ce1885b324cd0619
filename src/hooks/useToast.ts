import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { wordRefusal } from '../i18n/wordRefusal';
import { toastShown, type Toast } from '../store/slices/toastSlice';
import { useAppDispatch } from './useStore';

interface Toaster {
  success: (text: string) => void;
  warning: (text: string) => void;
  failure: (error: unknown) => void;
  /** Tells how a mutation ended. Success is silent without `text`. */
  outcome: (mutation: Promise<{ error?: unknown }>, text?: string) => Promise<void>;
}

export function useToast(): Toaster {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return useMemo(() => {
    const show = (outcome: Toast['outcome'], text: string): void => {
      dispatch(toastShown({ text, outcome }));
    };
    const failure = (error: unknown): void => show('error', wordRefusal(t, error));
    return {
      success: text => show('success', text),
      warning: text => show('warning', text),
      failure,
      async outcome(mutation, text) {
        const { error } = await mutation;
        if (error) failure(error);
        else if (text) show('success', text);
      },
    };
  }, [dispatch, t]);
}
