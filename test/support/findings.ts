import { mapKeysTo } from '../../domain/lists';
import { indianDay } from '../../domain/time';
import { TITLE_CHECKS } from '../../domain/titleReport/checks';
import { MAX_FINDING_LENGTH } from '../../domain/titleReport/findings';

/** Twelve clear findings dated `now`, with `changes` by check. */
export const createFindings = (changes = {}, now = Date.now()) =>
  mapKeysTo(TITLE_CHECKS, check => ({
    result: 'clear',
    note: '',
    source: 'Sub-Registrar, Serilingampally',
    checkedOn: indianDay(now),
    ...changes[check],
  }));

const NOTES = {
  en: 'A 2019 home loan of ₹32,00,000 is repaid, but its release deed is not registered. ',
  hi: '2019 का ₹32,00,000 का SBI होम लोन चुक गया है, पर रिलीज़ डीड (release deed) पंजीकृत नहीं है। ',
  te: '2019 నాటి ₹32,00,000 SBI గృహ రుణం తీరింది, కానీ రిలీజ్ డీడ్ (release deed) రిజిస్టర్ కాలేదు. ',
};

/** A usual report, or with `isLongest` one with every text at its limit. */
export function createReportContent(lang, isLongest = false) {
  const note = NOTES[lang];
  const longest = {
    note: ''.padEnd(MAX_FINDING_LENGTH.note, note),
    source: ''.padEnd(MAX_FINDING_LENGTH.source, note),
  };
  const usual = {
    encumbranceCertificate: { result: 'concern', note },
    mortgageSearch: { result: 'unverified', note },
    tribunals: { result: 'na', source: '' },
  };
  return {
    reference: 'e3b0c44298fc1c149afbf4c8996fb924',
    issuedAt: Date.now(),
    lang,
    property: {
      type: 'apartment',
      bhk: 2,
      locality: 'Kondapur',
      address: 'Botanical Garden Road',
      areaSqft: 1200,
      reraId: null,
    },
    findings: createFindings(isLongest ? mapKeysTo(TITLE_CHECKS, () => longest) : usual),
  };
}
