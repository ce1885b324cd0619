import { REPORT_VOCABULARY as reportWords } from '../../domain/wording/reportVocabulary';
import { VOCABULARY as words } from '../../domain/wording/vocabulary';
import { advisor } from './strings/advisor';
import { camera } from './strings/camera';
import { common } from './strings/common';
import { compare } from './strings/compare';
import { dashboard } from './strings/dashboard';
import { editor } from './strings/editor';
import { files } from './strings/files';
import { flags } from './strings/flags';
import { legal } from './strings/legal';
import { listing } from './strings/listing';
import { messages } from './strings/messages';
import { pricing } from './strings/pricing';
import { problems } from './strings/problems';
import { profile } from './strings/profile';
import { refusals } from './strings/refusals';
import { report } from './strings/report';
import { review } from './strings/review';
import { savedSearches } from './strings/savedSearches';
import { search } from './strings/search';
import { shortlist } from './strings/shortlist';
import { signIn } from './strings/signIn';
import { verification } from './strings/verification';
import { visit } from './strings/visit';
import { water } from './strings/water';

/** A string's key starts with its subject: `t('signIn.sendCode')`. */
export const SUBJECTS = {
  advisor,
  camera,
  common,
  compare,
  dashboard,
  editor,
  files,
  flags,
  legal,
  listing,
  messages,
  pricing,
  problems,
  profile,
  refusals,
  report,
  review,
  savedSearches,
  search,
  shortlist,
  signIn,
  verification,
  visit,
  water,
  reportWords,
  words,
};
