import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { te } from 'date-fns/locale/te';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { toAsciiDigits } from '../../domain/digits';
import type { Language } from '../../domain/language';
import { DAY, MINUTE, type Millis } from '../../domain/time';

const LOCALES = { en: enIN, hi, te };

export const wordDate = (at: Millis, lang: Language): string =>
  format(at, lang === 'en' ? 'd MMM yyyy' : 'd MMMM yyyy', { locale: LOCALES[lang] });

export const wordMonth = (isoDate: string, lang: Language): string =>
  format(parseISO(isoDate), 'MMMM yyyy', { locale: LOCALES[lang] });

/** "3 hours ago". Never less than a minute, so a phone's slow clock cannot put it in the future. */
export function wordAgo(at: Millis, lang: Language): string {
  const now = Math.max(Date.now(), at + MINUTE);
  // The Hindi locale writes Devanagari digits, which the rest of the app does not.
  return toAsciiDigits(formatDistanceStrict(at, now, { locale: LOCALES[lang], addSuffix: true }));
}

/** "2:05" */
export const wordDuration = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

/** "4:05 pm". Uses Intl, as visit times do: date-fns has a literary Telugu word for "pm". */
export const formatTime = (at: Millis, lang: Language): string =>
  new Intl.DateTimeFormat(`${lang}-IN`, { hour: 'numeric', minute: '2-digit' }).format(at);

/** "Today", "Yesterday" or the date. */
export function formatDay(t: TFunction, at: Millis, lang: Language): string {
  if (isSameDay(at, Date.now())) return t('common.today');
  return isSameDay(at, Date.now() - DAY) ? t('common.yesterday') : wordDate(at, lang);
}
