import type { ListingFacts, ListingText } from '../advisor/listingDraft';
import type { Language } from '../language';
import type { Furnishing } from '../listing/details';
import { localityLabel } from '../localities/localities';
import { wordArea, wordKind } from './figures';
import { VOCABULARY } from './vocabulary';

/** The facts, with those that need translating already in the draft's language. */
interface Labels extends Pick<
  ListingFacts,
  'address' | 'floor' | 'ageYears' | 'parking' | 'builderName'
> {
  isSale: boolean;
  kind: string;
  locality: string;
  area: string;
  facing: string | null;
  furnishing: Furnishing | null;
  configurations: string | null;
  possession: string | null;
}

/** A falsy sentence is about a fact that the seller did not state. */
type Composer = (labels: Labels) => {
  title: string;
  sentences: (string | number | boolean | null)[];
};

const composeEnglish: Composer = ({ kind, locality, facing, ...facts }) => {
  const offer = facts.isSale ? 'for sale' : 'for rent';
  const noun = kind.replace(/[A-Z](?=[a-z])/, letter => letter.toLowerCase());
  const furnishings = {
    unfurnished: 'unfurnished',
    semi: 'semi-furnished',
    furnished: 'furnished',
  };
  return {
    title: `${facing ? `${facing}-facing ${noun}` : kind} ${offer} in ${locality}`,
    sentences: [
      `This ${noun} is ${offer} at ${facts.address}, ${locality}.`,
      `It measures ${facts.area}${facing ? ` and faces ${facing.toLowerCase()}` : ''}.`,
      facts.floor !== null &&
        `It is on ${facts.floor ? `floor ${facts.floor}` : 'the ground floor'}.`,
      facts.ageYears === 0 && 'The building is less than a year old.',
      facts.ageYears &&
        `The building is ${facts.ageYears === 1 ? 'a year' : `${facts.ageYears} years`} old.`,
      facts.furnishing && `The home comes ${furnishings[facts.furnishing]}.`,
      facts.parking &&
        `There ${facts.parking === 1 ? 'is one parking space' : `are ${facts.parking} parking spaces`}.`,
      facts.builderName &&
        `It is part of a new launch by ${facts.builderName}, with possession planned for ${facts.possession}.`,
      facts.configurations && `The project offers ${facts.configurations} homes.`,
    ],
  };
};

const composeHindi: Composer = ({ kind, locality, facing, ...facts }) => {
  const offer = facts.isSale ? 'बिक्री के लिए' : 'किराये के लिए';
  const furnishings = { unfurnished: 'बिना फ़र्नीचर का', semi: 'सेमी-फ़र्निश्ड', furnished: 'फ़र्निश्ड' };
  return {
    title: `${locality} में ${offer} ${facing ? `${facing} मुखी ` : ''}${kind}`,
    sentences: [
      `${facts.address}, ${locality} में यह ${kind} ${offer} उपलब्ध है।`,
      `इसका क्षेत्रफल ${facts.area} है${facing ? ` और मुख ${facing} की ओर है` : ''}।`,
      facts.floor !== null && `यह ${facts.floor ? `मंज़िल ${facts.floor}` : 'भूतल'} पर है।`,
      facts.ageYears !== null &&
        `इमारत ${facts.ageYears ? `${facts.ageYears} साल` : 'एक साल से कम'} पुरानी है।`,
      facts.furnishing && `घर ${furnishings[facts.furnishing]} है।`,
      facts.parking &&
        `${facts.parking === 1 ? 'एक गाड़ी' : `${facts.parking} गाड़ियों`} की पार्किंग है।`,
      facts.builderName &&
        `यह ${facts.builderName} के नए लॉन्च का हिस्सा है, जिसका क़ब्ज़ा ${facts.possession} में देने की योजना है।`,
      facts.configurations && `प्रोजेक्ट में ${facts.configurations} घर हैं।`,
    ],
  };
};

const composeTelugu: Composer = ({ kind, locality, facing, ...facts }) => {
  const offer = facts.isSale ? 'అమ్మకానికి' : 'అద్దెకు';
  // After a virama, the non-joiner keeps the suffix from forming a conjunct.
  const appendLocative = (noun: string): string => `${noun}${noun.endsWith('్') ? '\u200c' : ''}లో`;
  const furnishings = {
    unfurnished: 'ఇంట్లో ఫర్నిచర్ లేదు.',
    semi: 'ఇల్లు సెమీ ఫర్నిష్డ్.',
    furnished: 'ఇల్లు ఫర్నిచర్‌తో ఉంది.',
  };
  return {
    title: `${appendLocative(locality)} ${offer} ${facing ? `${facing} ఫేసింగ్ ` : ''}${kind}`,
    sentences: [
      `${facts.address}, ${appendLocative(locality)} ఈ ${kind} ${offer} ఉంది.`,
      `విస్తీర్ణం ${facts.area} ఉంటుంది.`,
      facing && `ఇది ${facing} ఫేసింగ్.`,
      facts.floor !== null && `${facts.floor ? `${facts.floor}వ అంతస్తులో` : 'గ్రౌండ్ ఫ్లోర్‌లో'} ఉంది.`,
      facts.ageYears === 0 && 'కట్టి ఏడాది కాలేదు.',
      facts.ageYears && `కట్టి ${facts.ageYears === 1 ? 'ఏడాది' : `${facts.ageYears} ఏళ్లు`} అయింది.`,
      facts.furnishing && furnishings[facts.furnishing],
      facts.parking && `${facts.parking === 1 ? 'ఒక వాహనానికి' : `${facts.parking} వాహనాలకు`} పార్కింగ్ ఉంది.`,
      facts.builderName &&
        `ఇది ${facts.builderName} కొత్త లాంచ్‌లో భాగం. ${facts.possession} నాటికి అప్పగించాలని ప్రణాళిక.`,
      facts.configurations && `ప్రాజెక్ట్‌లో ${facts.configurations} ఇళ్లు ఉన్నాయి.`,
    ],
  };
};

const COMPOSERS = { en: composeEnglish, hi: composeHindi, te: composeTelugu };

function createLabels(facts: ListingFacts, lang: Language): Labels {
  const words = VOCABULARY[lang];
  const area = wordArea(facts.areaSqft, lang, facts.type === 'plot' ? 'sqyd' : 'sqft');
  const monthFormat = new Intl.DateTimeFormat(lang, {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  return {
    ...facts,
    isSale: facts.mode === 'sale',
    kind: wordKind(facts, lang),
    locality: localityLabel(facts.locality, lang),
    area: facts.areaBasis ? `${area} (${words.areaBasis[facts.areaBasis].toLowerCase()})` : area,
    facing: facts.facing && words.facing[facts.facing],
    configurations: facts.configurations && `${facts.configurations.join(', ')} BHK`,
    possession: facts.possessionDate && monthFormat.format(new Date(facts.possessionDate)),
  };
}

/** Makes a sentence of each line of `notes`, in the seller's own words. */
function formatNotes(notes: string, lang: Language): string {
  return notes
    .split('\n')
    .map(line => line.replace(/^[\s*•-]+/, '').trim())
    .filter(Boolean)
    .map(line => line.charAt(0).toUpperCase() + line.slice(1))
    .map(line => (/[.!?।]$/.test(line) ? line : line + (lang === 'hi' ? '।' : '.')))
    .join(' ');
}

/** Leaves the price out, so that a price cut does not make the description wrong. */
export function composeListingText(
  facts: ListingFacts,
  notes: string,
  lang: Language,
): ListingText {
  const { title, sentences } = COMPOSERS[lang](createLabels(facts, lang));
  return {
    title,
    description: `${sentences.filter(Boolean).join(' ')}\n\n${formatNotes(notes, lang)}`.trim(),
  };
}
