import { inEveryLanguage } from '../language';
import { formatLink } from '../links';
import type { Listing } from '../listing/listing';
import type { Rejection } from '../listing/review';
import { createPreview, type Message } from '../messaging/message';
import { getParty, type Thread } from '../messaging/thread';
import type { Notification } from '../push';
import { wordSummary } from './figures';
import { describeRejection } from './rejection';

const TEXTS = inEveryLanguage({
  en: {
    enquiry: 'New enquiry',
    live: 'Your listing is live',
    rejected: 'Your listing was not approved',
    verified: 'You are a verified seller',
    verifiedBody: 'You can submit listings now.',
    refused: 'We could not verify you',
    reportReady: 'Your title report is ready',
    reportFailed: 'We could not prepare your title report',
    reportFailedBody: 'Open Pakka to see how you get your money back.',
    reopened: 'Your listing is being checked again',
    confirmationDue: 'Is your property still available?',
    expired: 'Your listing has expired. You can relist it.',
    revoked: 'Your seller verification was withdrawn',
  },
  hi: {
    enquiry: 'नई पूछताछ',
    live: 'आपकी लिस्टिंग लाइव है',
    rejected: 'आपकी लिस्टिंग मंज़ूर नहीं हुई',
    verified: 'आप सत्यापित विक्रेता हैं',
    verifiedBody: 'अब आप लिस्टिंग भेज सकते हैं।',
    refused: 'आपका सत्यापन नहीं हो सका',
    reportReady: 'आपकी टाइटल रिपोर्ट तैयार है',
    reportFailed: 'आपकी टाइटल रिपोर्ट नहीं बन सकी',
    reportFailedBody: 'पैसा वापस कैसे मिलेगा, यह पक्का में देखें।',
    reopened: 'आपकी लिस्टिंग की दोबारा जाँच हो रही है',
    confirmationDue: 'क्या आपकी प्रॉपर्टी अभी उपलब्ध है?',
    expired: 'आपकी लिस्टिंग की अवधि पूरी हुई। इसे फिर लिस्ट कर सकते हैं।',
    revoked: 'आपका विक्रेता सत्यापन वापस ले लिया गया',
  },
  te: {
    enquiry: 'కొత్త ఎంక్వైరీ',
    live: 'మీ లిస్టింగ్ లైవ్‌లో ఉంది',
    rejected: 'మీ లిస్టింగ్ ఆమోదం పొందలేదు',
    verified: 'మీరు ధృవీకరించిన విక్రేత',
    verifiedBody: 'ఇప్పుడు లిస్టింగ్‌లు పంపవచ్చు.',
    refused: 'మిమ్మల్ని ధృవీకరించలేకపోయాం',
    reportReady: 'మీ టైటిల్ రిపోర్ట్ సిద్ధం',
    reportFailed: 'మీ టైటిల్ రిపోర్ట్ తయారు చేయలేకపోయాం',
    reportFailedBody: 'డబ్బు ఎలా తిరిగి వస్తుందో పక్కాలో చూడండి.',
    reopened: 'మీ లిస్టింగ్‌ను మళ్లీ తనిఖీ చేస్తున్నాం',
    confirmationDue: 'మీ ఆస్తి ఇంకా అందుబాటులో ఉందా?',
    expired: 'మీ లిస్టింగ్ గడువు ముగిసింది. మళ్లీ లిస్ట్ చేయవచ్చు.',
    revoked: 'మీ విక్రేత ధృవీకరణ రద్దయింది',
  },
});

type ListingSummary = Pick<Listing, 'id' | 'type' | 'bhk' | 'locality'>;

/** `thread` is as it was before `message`. */
export function createMessageNotification(
  thread: Thread<unknown>,
  { senderId, text }: Pick<Message, 'senderId' | 'text'>,
): Notification {
  const senderName = thread.names[getParty(thread, senderId)] ?? '';
  const preview = createPreview(text);
  return {
    topic: 'messages',
    url: formatLink('thread', thread.id),
    format: lang =>
      thread.lastMessage
        ? { title: senderName, body: preview }
        : {
            title: `${TEXTS[lang].enquiry}: ${wordSummary(thread.listing, lang)}`,
            body: `${senderName}: ${preview}`,
          },
  };
}

export function createReviewNotification(
  listing: ListingSummary,
  rejection: Rejection | null,
): Notification {
  return {
    topic: 'reviews',
    url: rejection ? formatLink('dashboard') : formatLink('listing', listing.id),
    format(lang) {
      const summary = wordSummary(listing, lang);
      return rejection
        ? { title: TEXTS[lang].rejected, body: `${summary}. ${describeRejection(rejection, lang)}` }
        : { title: TEXTS[lang].live, body: summary };
    },
  };
}

export function createVerificationNotification(refuseReason: string | null): Notification {
  return {
    topic: 'reviews',
    url: formatLink('verification'),
    format: lang =>
      refuseReason === null
        ? { title: TEXTS[lang].verified, body: TEXTS[lang].verifiedBody }
        : { title: TEXTS[lang].refused, body: refuseReason },
  };
}

export const createDashboardNotification = (
  event: 'reopened' | 'confirmationDue' | 'expired',
  listing: ListingSummary,
): Notification => ({
  topic: 'reviews',
  url: formatLink('dashboard'),
  format: lang => ({ title: TEXTS[lang][event], body: wordSummary(listing, lang) }),
});

export const createReportReadyNotification = (listing: ListingSummary): Notification => ({
  topic: 'reports',
  url: formatLink('report', listing.id),
  format: lang => ({ title: TEXTS[lang].reportReady, body: wordSummary(listing, lang) }),
});

export const REPORT_FAILED_NOTIFICATION: Notification = {
  topic: 'reports',
  url: formatLink('reports'),
  format: lang => ({ title: TEXTS[lang].reportFailed, body: TEXTS[lang].reportFailedBody }),
};

export const createRevocationNotification = (reason: string): Notification => ({
  topic: 'reviews',
  url: formatLink('verification'),
  format: lang => ({ title: TEXTS[lang].revoked, body: reason }),
});
