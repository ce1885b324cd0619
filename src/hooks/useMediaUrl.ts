import { useServices } from '../contexts/ServicesContext';

type UrlOf = (path: string | null | undefined) => string | undefined;

/** Gives a public file's address. There is none without a media store. */
export function useMediaUrl(): UrlOf {
  const { mediaStore } = useServices().vendors;
  return path => (path ? mediaStore?.urlOf(path) : undefined);
}
