import { SQFT_PER_SQYD } from '../../../domain/area';
import type { ListingDetails, PropertyType } from '../../../domain/listing/details';
import { groupDigits } from '../../../domain/money';
import type { Chance } from '../pictures/chance';

type Wording = Pick<ListingDetails, 'address' | 'title' | 'description'>;
export type Facts = Omit<ListingDetails, keyof Wording>;

// prettier-ignore
const NAMES = [
  'Amaltas', 'Champa', 'Gulmohar', 'Kadamba', 'Malhar', 'Mandara', 'Mogra', 'Moduga', 'Palash',
  'Parijata', 'Sampangi', 'Sarovar', 'Tamarind', 'Vennela', 'Chinuku', 'Godhuli', 'Harivillu',
];

const NAME_ENDINGS: Record<PropertyType, string[]> = {
  apartment: ['Residency', 'Heights', 'Court', 'Terraces', 'Towers'],
  villa: ['Meadows', 'Grove', 'Gardens'],
  house: ['Colony', 'Nagar', 'Enclave'],
  plot: ['Layout', 'Acres', 'County'],
};

const NOUNS: Record<PropertyType, string> = {
  apartment: 'flat',
  villa: 'villa',
  house: 'house',
  plot: 'plot',
};

/** What a title boasts of, and the sentence that bears it out. */
const HIGHLIGHTS: Record<PropertyType, [boast: string, sentence: string][]> = {
  apartment: [
    ['a wide balcony', 'The hall opens on to a balcony that takes a table and four chairs.'],
    ['a park view', 'The main rooms look over the colony park, so nothing blocks the light.'],
    ['a modular kitchen', 'The kitchen has fitted cabinets, a chimney and its own wash area.'],
    ['a pooja room', 'There is a separate pooja room beside the dining area.'],
    ['no shared walls', 'It is a corner unit with windows on three sides and a good breeze.'],
    ['teak woodwork', 'Wardrobes and lofts are in teak, polished this year.'],
    ['a study nook', 'An alcove off the hall makes a quiet place to work from home.'],
  ],
  villa: [
    ['a private garden', 'The garden has a lawn, a sit-out and two mango trees.'],
    ['a roof terrace', 'The top floor has a family lounge that opens on to a shaded terrace.'],
    ['a double-height hall', 'The hall rises through two floors and is bright all day.'],
    ['a home theatre', 'One room upstairs is soundproofed as a home theatre.'],
  ],
  house: [
    ['an open terrace', 'The pillars were built to carry one more floor.'],
    ['a front yard', 'A paved yard in front has a neem tree and a tulasi stand.'],
    ['roads on two sides', 'It stands on a corner, with a 30 ft road on each side.'],
  ],
  plot: [
    ['a 40 ft road', 'It fronts a 40 ft blacktop road.'],
    ['a park opposite', "The layout's park is straight across the road."],
    ['roads on two sides', 'It is a corner plot, level and ready to build on.'],
  ],
};

const SERVICES: Record<PropertyType, string[]> = {
  apartment: [
    'The building has lifts, a generator and a watchman day and night.',
    'Municipal and bore water both come to the flat.',
    "Residents share a gym, a children's play area and a hall for functions.",
    'Piped gas and fibre internet are laid to the door.',
  ],
  villa: [
    'The gated community has a clubhouse, a pool and a walking track.',
    'It has solar water heating, full power backup and a room for staff.',
  ],
  house: [
    'It has its own borewell and sump, and a municipal tap.',
    'The lane is quiet, and most neighbours have lived here for years.',
  ],
  plot: [
    'Drains, street lights and water lines are in place.',
    'The layout is walled, and the boundary stones are fixed.',
  ],
};

const CLOSINGS = {
  launch: [
    'Payments follow the stages of the work.',
    'The site office is open every day from 10 to 6.',
    'Bookings are open for the first phase.',
  ],
  sale: [
    'Visits are easiest at weekends.',
    'There is a little room to negotiate.',
    'The family is selling because of a move to another city.',
    'Registration can be done within a month.',
  ],
  rent: [
    'Available from the first of next month.',
    'The agreement runs for eleven months and can be renewed.',
    'Vacant now, and can be seen on any evening.',
  ],
};

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export function inventWording(facts: Facts, landmark: string, chance: Chance): Wording {
  const { type, locality, areaSqft, builderName } = facts;
  const estate = `${chance.pick(NAMES)} ${chance.pick(NAME_ENDINGS[type])}`;
  const size = facts.bhk ? `${facts.bhk} BHK` : `${Math.round(areaSqft / SQFT_PER_SQYD)} sq yd`;
  const home = `${size} ${NOUNS[type]}`;
  const measured = facts.bhk ? `${home} of ${groupDigits(areaSqft)} sq ft` : home;
  const [boast, proof] = chance.pick(HIGHLIGHTS[type]);
  const direction = facts.facing?.replace(/[A-Z]/, letter => `-${letter.toLowerCase()}`);
  const surroundings = chance.pick([
    `${capitalised(landmark)} is about ${chance.pick(['five', 'ten'])} minutes away.`,
    `Schools, a clinic and daily shops are on the way to ${landmark}.`,
    `It is close to ${landmark}, yet away from the traffic.`,
  ]);
  const opening = builderName
    ? [`${estate} is a new project by ${builderName}.`, `The price shown is for a ${measured}.`]
    : [`A ${measured} in ${estate}, ${locality}.`, proof];
  const closing = chance.pick(CLOSINGS[builderName ? 'launch' : facts.mode]);
  const offered = facts.configurations ? `${facts.configurations.join(', ')} BHK` : 'gated';

  return {
    address: `${estate}, Road No. ${chance.integer(1, 14)}`,
    title: builderName
      ? `${estate}: ${offered} ${NOUNS[type]}s`
      : chance.pick([
          `${home} with ${boast}`,
          `${home} with ${boast} in ${estate}`,
          `${home} near ${landmark}`,
          `${direction ? `${capitalised(direction)}-facing ` : ''}${home} in ${estate}`,
        ]),
    description: [
      [...opening, chance.pick(SERVICES[type])].join(' '),
      `${surroundings} ${closing}`,
    ].join('\n\n'),
  };
}
