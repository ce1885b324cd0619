import type { TFunction } from 'i18next';
import type { Problem } from '../../domain/fields';
import { factsOf } from '../services/refusals';
import { problems } from './strings/problems';

const isProblem = (code: string): code is Problem => Object.hasOwn(problems.en, code);

export function wordProblem(t: TFunction, code: string): string {
  return isProblem(code) ? t(`problems.${code}`) : t('refusals.invalid');
}

/** The one place where a failure becomes a sentence. */
export function wordRefusal(t: TFunction, error: unknown): string {
  const { code, problem, triesLeft, retryAfterSec } = factsOf(error);
  const sentences = [problem ? wordProblem(t, problem) : t(`refusals.${code}`)];
  if (triesLeft) sentences.push(t('refusals.triesLeft', { count: triesLeft }));
  if (retryAfterSec) {
    sentences.push(t('refusals.waitMinutes', { count: Math.ceil(retryAfterSec / 60) }));
  }
  return sentences.join(' ');
}
