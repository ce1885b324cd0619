import { createHmac } from 'node:crypto';

const computeSignature = (body: string): string =>
  createHmac('sha256', 'the stand-in store').update(body).digest('base64url');

export function signPayload(payload: object): string {
  const body = Buffer.from(JSON.stringify(payload)).toString('base64url');
  return `${body}.${computeSignature(body)}`;
}

export function verifyPayload<Payload>(signed: string): Payload | null {
  const [body = '', signature] = signed.split('.');
  return signature === computeSignature(body)
    ? JSON.parse(Buffer.from(body, 'base64url').toString())
    : null;
}
