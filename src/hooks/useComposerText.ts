import { composerTextChanged } from '../store/slices/composerSlice';
import { useAppDispatch, useAppSelector } from './useStore';

/** A conversation's unsent text, which survives leaving the screen and restarting the app. */
export function useComposerText(conversationId: string): [string, (text: string) => void] {
  const dispatch = useAppDispatch();
  const currentText = useAppSelector(state => state.composer[conversationId] ?? '');
  return [currentText, text => dispatch(composerTextChanged({ conversationId, text }))];
}
