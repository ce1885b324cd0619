import { number, string, type NumberSchema, type StringSchema } from 'yup';
import type { AreaProblem } from './area';
import { findContactDetails } from './contactDetails';
import { toAsciiDigits } from './digits';
import type { PriceProblem } from './money';
import { readReraId } from './rera';
import { MAX_NAME_LENGTH } from './user';

/*
 * The building blocks of every schema. A form validates with casting, so "60L" becomes 6000000;
 * the server validates the same schema strictly, so it takes only what a form would produce.
 * Messages are `Problem` codes, which the app words in the user's language.
 */

export type Problem =
  | PriceProblem
  | AreaProblem
  | Extract<ReturnType<typeof readReraId>, { problem: string }>['problem']
  | 'required'
  | 'choose'
  | 'tooLong'
  | 'notWholeNumber'
  | 'outOfRange'
  | 'notApplicable'
  | 'nameNeedsLetters'
  | 'hasPhoneNumber'
  | 'hasLink'
  | 'consentNeeded'
  | 'unknownLocality'
  | 'pinUnreadable'
  | 'pinFarFromLocality'
  | 'priceRange'
  | 'budgetOrder'
  | 'areaRange'
  | 'dateUnreadable'
  | 'dateNotRecent'
  | 'photoCount'
  | 'videoCount'
  | 'paperMissing'
  | 'paperCount'
  | 'fileRepeated'
  | 'reasonNeeded'
  | 'waterReasonNeeded'
  | 'launchNeedsRera';

/** Lets the compiler check a code where yup expects any string. */
export const problem = (code: Problem): string => code;

export type Reading<Value> = { value: Value } | { problem: Problem };

export const idField = (): StringSchema<string> =>
  string()
    .required()
    .matches(/^[A-Za-z0-9][\w-]{0,127}$/);

export const storagePathField = (): StringSchema<string> => string().required().max(300);

export const choiceField = <Value extends string>(values: readonly Value[]): StringSchema<Value> =>
  string<Value>().required(problem('choose')).oneOf(values, problem('choose'));

/** May be empty, but never absent. */
export const textField = (maxLength: number): StringSchema<string> =>
  string().defined().trim().max(maxLength, problem('tooLong'));

/** Text that other users will read, so it may not lead them out of the app. */
export const publicTextField = (maxLength: number): StringSchema<string> =>
  textField(maxLength).test('public', (text, context) => {
    const found = findContactDetails(text?.slice(0, maxLength) ?? '');
    return found ? context.createError({ message: problem(found) }) : true;
  });

export const nameField = (): StringSchema<string> =>
  publicTextField(MAX_NAME_LENGTH)
    .transform((name: string) => name.replace(/\s+/g, ' '))
    .required(problem('required'))
    .matches(/\p{L}/u, { message: problem('nameNeedsLetters'), excludeEmptyString: true });

/** A number that people type as text. Blank is null. */
export const typedNumberField = (
  read: (text: string) => Reading<number>,
): NumberSchema<number | null> =>
  number()
    .defined()
    .nullable()
    .transform((cast: number, typed: unknown) => {
      if (typeof typed !== 'string') return cast;
      if (!typed.trim()) return null;
      const reading = read(typed);
      return 'value' in reading ? reading.value : NaN;
    })
    .typeError(({ originalValue }: { originalValue: unknown }) => {
      const reading = typeof originalValue === 'string' ? read(originalValue) : null;
      return reading && 'problem' in reading ? reading.problem : problem('notWholeNumber');
    });

function readWholeNumber(text: string): Reading<number> {
  const digits = /^(\d{1,6})(st|nd|rd|th)?$/i.exec(toAsciiDigits(text).trim())?.[1];
  return digits ? { value: Number(digits) } : { problem: 'notWholeNumber' };
}

export const countField = (min: number, max: number): NumberSchema<number | null> =>
  typedNumberField(readWholeNumber)
    .integer(problem('notWholeNumber'))
    .min(min, problem('outOfRange'))
    .max(max, problem('outOfRange'));

export const reraIdField = (holder: 'project' | 'agent'): StringSchema<string | null> =>
  string()
    .defined()
    .nullable()
    .transform((typed: string | null) => {
      if (!typed?.trim()) return null;
      const reading = readReraId(typed, holder);
      return 'value' in reading ? reading.value : typed;
    })
    .test('rera', (id, context) => {
      if (typeof id !== 'string') return true;
      const reading = readReraId(id, holder);
      return 'value' in reading
        ? reading.value === id
        : context.createError({ message: reading.problem });
    });

const isCalendarDate = (date: string | null): boolean =>
  date === null || (/^20\d\d-\d\d-\d\d$/.test(date) && !!new Date(date).toJSON()?.startsWith(date));

/** YYYY-MM-DD. */
export const createDateField = (): StringSchema<string | null> =>
  string().defined().nullable().test('date', problem('dateUnreadable'), isCalendarDate);
