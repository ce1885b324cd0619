/** Content words. Speakers borrow them freely, so they are weak evidence of a language. */
export const CONTENT_CONCEPTS = [
  'apartment',
  'villa',
  'house',
  'plot',
  'home', // A property of no particular type.
  'independent', // Means `house` unless another type follows.
  'bedroom',
  'single',
  'double',
  'triple',
  'budget',
  'currency',
  'expense', // Money that is not the price: deposit, salary.
  'month',
  'per',
  'measure', // Follows a number that is not a price: km, members.
  'label', // Precedes a number that is not a price: phase, road no.
  'localityField',
  'typeField',
  'east',
  'west',
  'north',
  'south',
  'northEast',
  'northWest',
  'southEast',
  'southWest',
  'facing',
  'furnished',
  'semi',
  'unfurnished',
  'ready',
  'launch',
  'legal',
  'approval', // A legal word that also qualifies a search: "RERA approved".
  'background', // Marks a value that is mentioned but not requested: "my office is in…".
  'offTopic',
  'fabricate',
  'greeting',
  'noun', // Any other known word. It ends the scope of a negation.
] as const;

/** Function words. `…Prefix` precedes its operand and `…Postfix` follows it. */
type GrammarConcept =
  | 'sale'
  | 'rent'
  | 'want'
  | 'maxPrefix'
  | 'maxPostfix'
  | 'minPrefix'
  | 'minPostfix'
  | 'atLeast'
  | 'plus'
  | 'from'
  | 'than'
  | 'rangeLink'
  | 'between'
  | 'conjunction'
  | 'negationPrefix'
  | 'negationPostfix'
  | 'negationDeterminer' // Negates only the next word: "no villas".
  | 'except'
  | 'also'
  | 'alsoPostfix'
  | 'any'
  | 'anywhere'
  | 'cheaper'
  | 'larger'
  | 'increase'
  | 'decrease'
  | 'change' // Takes an old and a new value.
  | 'assign' // Takes only a new value: "make it".
  | 'correction'
  | 'reset'
  | 'question'
  | 'demonstrative' // Refers to one particular property: "is this…".
  | 'requirement'
  | 'qualifierPrefix' // Attaches a quality to a property: "with clear title".
  | 'qualifierPostfix'
  | 'locativePrefix'
  | 'locativePostfix'
  | 'particle' // May stand between a value and its postfix.
  | 'filler' // May stand between a value and its negation.
  | 'pronoun'
  | 'comma'
  | 'boundary';

export type Concept = (typeof CONTENT_CONCEPTS)[number] | GrammarConcept;

/**
 * Comma-separated phrases, by concept. `|` separates alternatives for one word of a phrase, so
 * "ke|k andar" is two phrases. A single word that ends in `*` is a stem and takes any ending.
 * A phrase may have several concepts, and the longest match wins.
 */
export type Lexicon = Readonly<Partial<Record<Concept, string>>>;
