import { ELSEWHERE } from './data/elsewhere';
import { phoneticKey, wordsOf } from './phonetic';
import { spellingIndex } from './spellings';

let keys: ReadonlySet<string> | undefined;

/** Whether the whole phrase names a place that is known not to be in or around Hyderabad. */
export function isElsewhere(phrase: string, key = phoneticKey(phrase)): boolean {
  keys ??= new Set(ELSEWHERE.map(phoneticKey));
  if (!keys.has(key)) return false;
  // Our Khanapur sounds like Kanpur, so there the spelling decides.
  const typed = wordsOf(phrase).join('');
  const ours = spellingIndex().byKey.get(key) ?? [];
  return !ours.some(({ letters }) => letters === typed);
}
