import type { AnyObjectSchema } from 'yup';

/** Who may call. A `member` is signed in and has a profile that is not deleted. */
export type Access = 'anyone' | 'signedIn' | 'member' | 'verifiedSeller' | 'reviewer';

export interface CallTerms<Who extends Access, Input extends AnyObjectSchema, Result> {
  access: Who;
  input: Input;
  /** Carries a type only: write `returns<Result>()`. */
  result: Result | undefined;
  /** Calls that one user may make in an hour. Calls open to anyone have limits of their own. */
  perHour: Who extends 'anyone' ? null : number;
  /** The largest request body, if it is not the default. */
  maxBytes?: number;
}

export const returns = <Result = null>(): NoInfer<Result> | undefined => undefined;

export function defineCall<Who extends Access, Input extends AnyObjectSchema, Result>(
  terms: CallTerms<Who, Input, Result>,
): CallTerms<Who, Input, Result> {
  return terms;
}
