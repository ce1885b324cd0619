import fc from 'fast-check';
import { understandRequest } from '../../../domain/advisor/understandRequest';
import { LOCALITIES } from '../../../domain/localities/localities';
import { formatRupees } from '../../../domain/money';
import { readLabelledRequests, selectLabelledFields } from '../../support/requestLabels';
import { retyped } from '../../support/typedText';

const LABELLED_REQUESTS = readLabelledRequests();
const parseRequest = text => understandRequest([text]);

test.each(LABELLED_REQUESTS)('$id matches its label', ({ turns, expect: label }) => {
  expect(selectLabelledFields(understandRequest(turns), label.intent)).toEqual(
    selectLabelledFields(label, label.intent),
  );
});

test('digit script, case and spacing do not change the result', () => {
  const textPairs = fc
    .constantFrom(...LABELLED_REQUESTS.flatMap(row => row.turns))
    .chain(text => fc.tuple(fc.constant(text), retyped(text)));
  fc.assert(
    fc.property(textPairs, ([original, variant]) => {
      expect(parseRequest(variant)).toEqual(parseRequest(original));
    }),
  );
});

test.each([
  ['en', 'two b h k flat in gachibowli under fifty lakh'],
  ['hi', 'गाचीबौली में पचास लाख के अंदर दो बीएचके फ्लैट चाहिए'],
  ['te', 'గచ్చిబౌలి లో యాభై లక్షల లోపు రెండు బీహెచ్కే ఫ్లాట్ కావాలి'],
])('parses a speech transcript in %s', (lang, text) => {
  expect(parseRequest(text)).toMatchObject({
    lang,
    types: ['apartment'],
    bhk: [2],
    localities: ['Gachibowli'],
    maxPrice: 50_00_000,
  });
});

describe('budget', () => {
  test.each([
    ['min 50L max 80L', 50_00_000, 80_00_000],
    ['80 to 1.2 cr', 80_00_000, 1_20_00_000],
    ['पच्चीस तीस हजार किराया', 25_000, 30_000],
    ['ఎనభై లక్షల నుంచి కోటి వరకు', 80_00_000, 1_00_00_000],
    ['villas 3 crore plus', 3_00_00_000, null],
    ['1 cr above 3 bhk kavali', 1_00_00_000, null],
    ['not less than 4 cr', 4_00_00_000, null],
    ["I can't spend more than 70 lakhs", null, 70_00_000],
    ['1 crore se upar ke flat mat dikhao', null, 1_00_00_000],
    ['एक करोड़ बीस में मकान', null, 1_20_00_000],
    ['budget 1 crore 3 bhk', null, 1_00_00_000],
    ['20000 k andar', null, 20_000],
    ['rent 20k, deposit 1 lakh', null, 20_000],
    ['buy under 80', null, 80_00_000],
  ])('%s', (text, minPrice, maxPrice) => {
    expect(parseRequest(text)).toMatchObject({ minPrice, maxPrice });
  });

  test.each([
    'flat on road no 12, 5th floor, 1800 sft',
    'flat within 3 km of the metro',
    'flat with possession by 2028',
    'flat near 500084',
    'flat, call 9876543210',
    'plot at 15000 per sq yard',
    'flat, my salary is 1.5 lakh per month',
    'flat under 80',
  ])('%s states none', text => {
    expect(parseRequest(text)).toMatchObject({ intent: 'search', minPrice: null, maxPrice: null });
  });

  test('any formatted amount is parsed as the maximum', () => {
    fc.assert(
      fc.property(fc.integer({ min: 30, max: 1e8 }), hundreds => {
        expect(parseRequest(`2 BHK, ${formatRupees(hundreds * 100)}`).maxPrice).toBe(
          hundreds * 100,
        );
      }),
    );
  });
});

test.each([
  ['2, 3 or 4 bhk', [2, 3, 4]],
  ['2 to 4 bedrooms', [2, 3, 4]],
  ['do teen bhk', [2, 3]],
  ['at least 3 bhk', [3, 4, 5]],
  ['more than 3 bhk', [4, 5]],
  ['4+ bhk', [4, 5]],
  ['3 bhk ya usse bada', [3, 4, 5]],
  ['7 bedroom house', [5]],
  ['3 bhk + study', [3]],
  ['3 bhk above 1 cr', [3]],
  ['phase 2 3 bhk', [3]],
  ['dikha do teen bhk', [3]],
  ["I don't need 3 bhk, 2 is enough", [2]],
])('the BHK bands of %s are %j', (text, expected) => {
  expect(parseRequest(text).bhk).toEqual(expected);
});

describe('localities', () => {
  test.each([
    ['English', ({ name }) => `flat in ${name} under 50 lakh`],
    ['Hindi', ({ hi }) => `${hi} में फ्लैट चाहिए`],
    ['Telugu', ({ te }) => `${te}లో ఫ్లాట్ కావాలి`],
    ['romanized Telugu', ({ name }) => `${name}lo flat kavali`],
  ])('every name is found in %s', (_style, buildText) => {
    const failures = LOCALITIES.filter(
      locality => parseRequest(buildText(locality)).localities.join() !== locality.name,
    );
    expect(failures.map(buildText)).toEqual([]);
  });

  test.each([
    ['flat in Gatchibowli', 'Gachibowli'],
    ['Madhpur lo flat', 'Madhapur'],
    ['villa in Banjara', 'Banjara Hills'],
    ['మెహదీపట్నానికి దగ్గరగా', 'Mehdipatnam'],
    ['I work in Gachibowli, need a flat in Manikonda', 'Manikonda'],
    ['flat near my office in Gachibowli', 'Gachibowli'],
    ['pati patni ke liye Uppal me ghar', 'Uppal'],
    ['Jubilee Hills me kothi chahiye', 'Jubilee Hills'],
  ])('%s requests only %s', (text, expected) => {
    expect(parseRequest(text).localities).toEqual([expected]);
  });

  test.each([
    ['Koti lo 2bhk addeki', ['Koti'], null],
    ['koti lopu flat', [], 1_00_00_000],
    ['Kondapur lo koti lo flat', ['Kondapur'], 1_00_00_000],
    ['Koti daggara oka koti lopu', ['Koti'], 1_00_00_000],
    ['12k Kukatpally', ['Kukatpally'], 12_000],
  ])('separates the locality from the amount in %s', (text, localities, maxPrice) => {
    expect(parseRequest(text)).toMatchObject({ localities, maxPrice });
  });
});

test.each([
  ['anywhere except Uppal, Nagole', { localities: [], excludedLocalities: ['Uppal', 'Nagole'] }],
  ['not Uppal, Nagole', { localities: ['Nagole'], excludedLocalities: ['Uppal'] }],
  ['a flat, not a villa or a plot', { types: ['apartment'], excludedTypes: ['villa', 'plot'] }],
  ['villa vaddulendi flat chalu', { types: ['apartment'], excludedTypes: ['villa'] }],
  ['3 bhk flat nahi 2 bhk chahiye', { types: ['apartment'], bhk: [2] }],
  ['flat nahi kharidna, rent pe chahiye', { types: ['apartment'], mode: 'rent' }],
  ['no brokers Kondapur', { localities: ['Kondapur'] }],
  ['ఉప్పల్ వద్ద ఇల్లు', { localities: ['Uppal'] }],
])('resolves the scope of negation in %s', (text, expected) => {
  expect(parseRequest(text)).toMatchObject(expected);
});

test.each([
  ['1200-1500 sq.ft', { minAreaSqft: 1200, maxAreaSqft: 1500 }],
  ['दो सौ गज का प्लॉट', { minAreaSqft: 1800, maxAreaSqft: null }],
  ['1000 sft lopu', { minAreaSqft: null, maxAreaSqft: 1000 }],
  ['east or north-east facing', { facings: ['east', 'northEast'] }],
  ['north facing in West Marredpally', { facings: ['north'] }],
  ['semi-furnished', { furnishing: 'semi' }],
  ['రెడీ టు మూవ్ ఫ్లాట్', { readyToMove: true }],
])('parses the wishes in %s', (text, expected) => {
  expect(parseRequest(text).wishes).toMatchObject(expected);
});

test('"new launch" restricts the search to launches', () => {
  expect(parseRequest('new launch flats').launchesOnly).toBe(true);
});

test.each([
  ['Is this a RERA approved project?', 'legal'],
  ['zameen pe koi vivad to nahi', 'legal'],
  ['ఈ స్థలానికి పత్రాలు సరిగ్గా ఉన్నాయా', 'legal'],
  ['Are there any HMDA approved plots in Shadnagar?', 'search'],
  ['plots with clear title in Mokila', 'search'],
  ['Mokila me plot chahiye, papers clear hone chahiye', 'search'],
  ['flats in Uppal, no fake listings', 'search'],
  ['make up five flats in Jubilee Hills', 'other'],
  ["what's the weather in Gachibowli", 'other'],
])('the intent of %s is %s', (text, expected) => {
  expect(parseRequest(text).intent).toBe(expected);
});

test.each([
  ['Kondapur lo 2bhk for rent under 25k', 'te'],
  ['Kondapur me 2bhk', 'hi'],
  ['show me a ghar in కొండాపూర్', 'en'],
  ['flat near Apollo', 'en'],
  ['टू बीएचके फ्लैट इन कोंडापुर अंडर फिफ्टी लाख', 'en'],
])('the language of %s is %s', (text, expected) => {
  expect(parseRequest(text).lang).toBe(expected);
});
