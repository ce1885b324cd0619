import type { Language } from '../language';
import type { Millis } from '../time';

const DAY_FIELDS = { weekday: 'short', day: 'numeric', month: 'short' } as const;
const TIME_FIELDS = { hour: 'numeric', minute: '2-digit' } as const;
const FIELDS = { day: DAY_FIELDS, time: TIME_FIELDS, both: { ...DAY_FIELDS, ...TIME_FIELDS } };

/** In Indian time, wherever the phone or the server is. */
export function formatIndianTime(
  at: Millis,
  lang: Language,
  part: keyof typeof FIELDS = 'both',
): string {
  const text = new Intl.DateTimeFormat(`${lang}-IN`, {
    ...FIELDS[part],
    timeZone: 'Asia/Kolkata',
  }).format(at);
  return part === 'both' ? `${text} IST` : text;
}
