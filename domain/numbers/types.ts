export const HUNDRED = 100;
export const THOUSAND = 1_000;
export const LAKH = 1_00_000;
export const MILLION = 10_00_000;
export const CRORE = 1_00_00_000;

/** Space-separated spellings, by value. */
type SpellingsByValue = Readonly<Record<number, string>>;

/** The number words of one language. */
export interface NumberWords {
  /** 0 to 99. */
  cardinal: SpellingsByValue;
  /** A fractional value: "half", डेढ़. */
  fraction: SpellingsByValue;
  /** Added to the number after it, or to 1: सवा, पौने. */
  prefixFraction?: SpellingsByValue;
  /** Added to the number before it: -న్నర. */
  suffixFraction?: SpellingsByValue;
  /** A multiplier that needs a coefficient: "lakhs", "k". */
  scale: SpellingsByValue;
  /** A multiplier whose coefficient defaults to 1: కోటి. */
  singularScale?: SpellingsByValue;
  article?: string;
  decimalPoint: string;
  conjunction: string;
}

export interface NumberToken {
  kind: keyof NumberWords | 'integer' | 'decimal';
  /** 0 for an article, a decimal point or a conjunction. */
  value: number;
}
