import { json, Router, type Response } from 'express';
import type { PushMessage } from '../../domain/push';
import { SECOND } from '../../domain/time';

const POLL_TIMEOUT = 20 * SECOND;
const MAX_QUEUED = 20;

/** A push vendor: the server posts to a token, and the device with that token long-polls for it. */
export function createPushRoutes(): Router {
  const queues = new Map<string, PushMessage[]>();
  const openPolls = new Map<string, Response>();
  const unregistered = new Set<string>();

  const flushQueue = (token: string): void => {
    const poll = openPolls.get(token);
    if (!poll) return;
    openPolls.delete(token);
    poll.json(queues.get(token) ?? []);
    queues.delete(token);
  };

  return Router()
    .post('/:token/poll', ({ params: { token } }, response) => {
      openPolls.set(token, response);
      const timer = setTimeout(flushQueue, queues.has(token) ? 0 : POLL_TIMEOUT, token);
      response.on('close', () => {
        clearTimeout(timer);
        if (openPolls.get(token) === response) openPolls.delete(token);
      });
    })
    .post('/:token', json(), ({ params: { token }, body }, response) => {
      if (unregistered.has(token)) return response.sendStatus(410);
      queues.set(token, [...(queues.get(token) ?? []), body].slice(-MAX_QUEUED));
      flushQueue(token);
      return response.sendStatus(204);
    })
    .delete('/:token', ({ params: { token } }, response) => {
      unregistered.add(token);
      response.sendStatus(204);
    });
}
