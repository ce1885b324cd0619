import { nanoid } from '@reduxjs/toolkit';
import { SECOND } from '../domain/time';
import type { Services } from '../src/services/services';
import type { PushService } from '../src/services/vendors';

const TOKEN_KEY = 'standIn.pushToken';
const RETRY_DELAY = SECOND;

export const getPushUrl = (origin: string, token: string): string =>
  `${origin}/stand-ins/push/${encodeURIComponent(token)}`;

/** The app's half of the push stand-in. It receives only while the app is open. */
export function createPushClient(origin: string, storage: Services['storage']): PushService {
  let currentToken: Promise<string> | undefined;

  const loadToken = async (): Promise<string> => {
    const token = (await storage.getItem(TOKEN_KEY)) || nanoid();
    await storage.setItem(TOKEN_KEY, token);
    return token;
  };
  const getToken = (): Promise<string> => (currentToken ??= loadToken());

  return {
    register: getToken,
    async unregister() {
      const token = await getToken();
      await storage.setItem(TOKEN_KEY, '');
      currentToken = undefined;
      await fetch(getPushUrl(origin, token), { method: 'DELETE' });
    },
    onMessage(listener) {
      const controller = new AbortController();
      const { signal } = controller;
      const pollMessages = async (): Promise<void> => {
        try {
          const response = await fetch(`${getPushUrl(origin, await getToken())}/poll`, {
            method: 'POST',
            signal,
          });
          for (const message of await response.json()) listener(message, false);
          void pollMessages();
        } catch {
          if (!signal.aborted) setTimeout(pollMessages, RETRY_DELAY);
        }
      };
      void pollMessages();
      return () => controller.abort();
    },
  };
}
