import { useAppSelector } from './useStore';

export const useOnline = (): boolean => useAppSelector(state => state.phone.online);
