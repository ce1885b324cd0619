import { inEveryLanguage, type Language } from '../language';
import { formatLink } from '../links';
import type { Listing } from '../listing/listing';
import type { Thread } from '../messaging/thread';
import type { Visit } from '../messaging/visit';
import type { Notification } from '../push';
import type { Millis } from '../time';
import { wordPrice, wordSummary } from './figures';
import { formatIndianTime } from './indianTime';

const TITLES = inEveryLanguage({
  en: {
    published: 'New match for your saved search',
    priceDropped: 'A home on your shortlist is cheaper',
    proposed: 'Site visit proposed',
    accepted: 'Site visit confirmed',
    cancelled: 'Site visit cancelled',
    reminder: 'Your site visit is coming up',
  },
  hi: {
    published: 'आपकी सहेजी खोज में नया घर',
    priceDropped: 'शॉर्टलिस्ट का एक घर सस्ता हुआ',
    proposed: 'साइट विज़िट का प्रस्ताव',
    accepted: 'साइट विज़िट पक्की',
    cancelled: 'साइट विज़िट रद्द',
    reminder: 'आपकी साइट विज़िट जल्द है',
  },
  te: {
    published: 'మీరు సేవ్ చేసిన శోధనకు కొత్త ఇల్లు',
    priceDropped: 'షార్ట్‌లిస్ట్‌లోని ఇంటి ధర తగ్గింది',
    proposed: 'సైట్ సందర్శన ప్రతిపాదన',
    accepted: 'సైట్ సందర్శన ఖరారైంది',
    cancelled: 'సైట్ సందర్శన రద్దయింది',
    reminder: 'మీ సైట్ సందర్శన సమయం దగ్గరపడింది',
  },
});

export type AlertKind = 'published' | 'priceDropped';

export const formatVisitStatus = (status: Visit['status'], lang: Language): string =>
  TITLES[lang][status];

export const createAlertNotification = (
  kind: AlertKind,
  listing: Listing<unknown>,
): Notification => ({
  topic: 'alerts',
  url: formatLink('listing', listing.id),
  format: lang => ({
    title: TITLES[lang][kind],
    body: `${wordSummary(listing, lang)} · ${wordPrice(listing, lang)}`,
  }),
});

export const createVisitNotification = (
  event: Visit['status'] | 'reminder',
  thread: Thread<unknown>,
  startsAt: Millis,
): Notification => ({
  topic: 'messages',
  url: formatLink('thread', thread.id),
  format: lang => ({
    title: TITLES[lang][event],
    body: `${formatIndianTime(startsAt, lang)} · ${wordSummary(thread.listing, lang)}`,
  }),
});
