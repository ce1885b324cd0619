import type { Auth } from 'firebase/auth';
import { Refusal, type RefusalCode } from '../domain/refusal';

export const MEDIA_ROUTE = '/stand-ins/media';

const REFUSALS: Record<number, RefusalCode> = {
  400: 'fileRefused',
  401: 'signedOut',
  403: 'forbidden',
  404: 'notFound',
  413: 'tooLarge',
  415: 'fileRefused',
};

export const refusalFor = (status: number): Refusal =>
  new Refusal(REFUSALS[status] ?? 'unexpected');

export async function bearerOf({ currentUser }: Auth): Promise<string> {
  if (!currentUser) throw new Refusal('signedOut');
  return `Bearer ${await currentUser.getIdToken()}`;
}

/** Calls one of the media stand-in's routes as the signed-in user. A body is JSON. */
export async function callMediaRoute(
  auth: Auth,
  url: string,
  request: Pick<RequestInit, 'method' | 'body' | 'signal'>,
): Promise<Response> {
  const headers = { Authorization: await bearerOf(auth), 'Content-Type': 'application/json' };
  const response = await fetch(url, { ...request, headers }).catch(() => {
    throw new Refusal('unreachable');
  });
  if (!response.ok) throw refusalFor(response.status);
  return response;
}
