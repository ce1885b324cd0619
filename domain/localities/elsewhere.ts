import { ELSEWHERE } from './data/elsewhere';
import { phoneticKey } from './phonetic';

let keys: ReadonlySet<string> | undefined;

/** Whether the whole phrase names another city or state. */
export function isElsewhere(phrase: string): boolean {
  keys ??= new Set(ELSEWHERE.map(phoneticKey));
  return keys.has(phoneticKey(phrase));
}
