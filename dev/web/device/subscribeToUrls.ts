import type { Stop } from '../../../src/services/keepWatching';

/** A browser cannot claim a URL scheme, so the link follows a hash: `app.html#pakka://listing/ID`. */
export function subscribeToUrls(listener: (url: string) => void): Stop {
  const reportHash = (): void => listener(window.location.hash.slice(1));
  reportHash();
  window.addEventListener('hashchange', reportHash);
  return () => window.removeEventListener('hashchange', reportHash);
}
