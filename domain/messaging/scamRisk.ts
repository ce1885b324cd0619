export type ScamRisk = 'qrScan' | 'secretCode' | 'advancePayment';

// "PIN code" is a postal code in India, and "thanks in advance" asks for nothing.
const PATTERNS: [ScamRisk, RegExp][] = [
  [
    'qrScan',
    /\bq\.? ?r(?:code)?\b|\bscan (?:\w+ ){0,2}(?:code|barcode|pay|receive)|क्यू ?आर|క్యూ ?ఆర్/,
  ],
  [
    'secretCode',
    /\bo\.? ?t\.? ?p\b|\bcvv\b|(?:upi|atm) ?pin|(?:verification|digit|sms|one.time) (?:code|password)|(?:send|share|tell|give|read) (?:me |us |out )?(?:the|that|your) code|(?<!pin ?)code (?:bhej|bata|chepp|pamp)|ओ ?टी ?पी|(?<!पिन ?)कोड (?:भेज|बता)|[ఓఒ] ?ట[ిీ] ?ప[ిీ]|(?<!పిన్ ?)కోడ్ (?:చెప్ప|పంప)/,
  ],
  [
    'advancePayment',
    /(?<!\bin )\badvance\b|(?:pay|send|transfer).{0,40}in advance|\btoken\b|(?:booking|visit(?:ing)?|gate ?pass|entry) (?:amount|fee|charge)|\bbayana\b|एडवांस|बयाना|पेशगी|टोकन|అడ్వాన్స|బయానా|టోకెన్/,
  ],
];

/** Finds a request that fraudsters commonly make. A match causes a warning, never a block. */
export function detectScamRisk(text: string): ScamRisk | null {
  const normalized = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u200b-\u200d]/g, '')
    .replace(/\s+/g, ' ');
  return PATTERNS.find(([, pattern]) => pattern.test(normalized))?.[0] ?? null;
}
