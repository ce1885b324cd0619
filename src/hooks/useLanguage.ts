import type { Language } from '../../domain/language';
import { useAppSelector } from './useStore';

export const useLanguage = (): Language => useAppSelector(state => state.preferences.lang);
