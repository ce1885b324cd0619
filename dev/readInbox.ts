import type { Millis } from '../domain/time';

export interface Sms {
  phone: string;
  text: string;
  sentAt: Millis;
}

/** What the SMS stand-in at `origin` has sent, newest first, to one number or to all. */
export async function readInbox(origin: string, phone?: string): Promise<Sms[]> {
  const query = phone ? `?${new URLSearchParams({ phone })}` : '';
  const response = await fetch(`${origin}/stand-ins/sms${query}`);
  if (!response.ok) throw new Error(`The SMS inbox answered ${response.status}.`);
  return response.json();
}
