export const LANGUAGES = ['en', 'hi', 'te'] as const;
export type Language = (typeof LANGUAGES)[number];

interface Wording {
  [key: string]: string | Wording;
}
type SameKeys<T> = { [Key in keyof T]: T[Key] extends string ? string : SameKeys<T[Key]> };

/** Holds one subject's strings in every language. A missing or extra key fails the type check. */
export function inEveryLanguage<const English extends Wording>(strings: {
  en: English;
  hi: NoInfer<SameKeys<English>>;
  te: NoInfer<SameKeys<English>>;
}): typeof strings {
  return strings;
}
