import { Linking } from 'react-native';
import type { Stop } from '../services/keepWatching';

export function subscribeToUrls(listener: (url: string) => void): Stop {
  void Linking.getInitialURL().then(url => url && listener(url));
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}
