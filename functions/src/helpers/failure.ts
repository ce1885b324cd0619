import { write } from 'firebase-functions/logger';

/** The `code` that Firebase's and Node's errors carry. */
export const codeOf = (error: unknown): unknown => Object(error).code;

/** Logs where and how something failed. The message is left out: it may quote a number or text. */
export function logFailure(event: string, error: unknown, facts: object = {}): void {
  const { name, message = '', stack = '' }: Partial<Error> = Object(error);
  const frames = stack.replace(message, '').match(/(?<=^ +at ).+/gm);
  write({ severity: 'ERROR', message: event, ...facts, name, code: codeOf(error), frames });
}

/** Null in place of one expected failure. */
export async function unless<Value>(code: unknown, work: Promise<Value>): Promise<Value | null> {
  try {
    return await work;
  } catch (error) {
    if (codeOf(error) === code) return null;
    throw error;
  }
}
