import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { wordRefusal } from '../i18n/wordRefusal';
import { toastShown } from '../store/slices/toastSlice';
import { useAppDispatch } from './useStore';

interface Toaster {
  success: (text: string) => void;
  warning: (text: string) => void;
  failure: (error: unknown) => void;
}

export function useToast(): Toaster {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      success: text => dispatch(toastShown({ text, outcome: 'success' })),
      warning: text => dispatch(toastShown({ text, outcome: 'warning' })),
      failure: error => dispatch(toastShown({ text: wordRefusal(t, error), outcome: 'error' })),
    }),
    [dispatch, t],
  );
}
