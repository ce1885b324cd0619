import fc from 'fast-check';
import { LOCALITIES } from '../../domain/localities/localities';
import { findMentions } from '../../domain/localities/mentions';
import { phoneticKey, wordsOf } from '../../domain/localities/phonetic';
import { resolveLocality, searchLocalities } from '../../domain/localities/search';
import { soundDistance } from '../../domain/localities/soundDistance';
import { PLACES_IN_OTHER_CITIES } from '../measure/otherCities';

const resolved = (text: string) => resolveLocality(text)?.name;
const suggested = (text: string, limit?: number) =>
  searchLocalities(text, limit).map(({ name }) => name);

const SPELLINGS = LOCALITIES.flatMap(({ name, hi, te, aliases }) =>
  [name, hi, te, ...aliases].map(text => ({ name, text })),
);
const spelling = fc.constantFrom(...SPELLINGS);

describe('whole names and addresses', () => {
  test('every name and alias leads to its own place', () => {
    expect(
      SPELLINGS.filter(({ name, text }) => resolved(text) !== name || suggested(text)[0] !== name),
    ).toEqual([]);
  });

  test.each([
    ['K.P.H.B.', 'KPHB Colony'],
    ['hi-tech city', 'Hitech City'],
    ['Amīnpur', 'Ameenpur'],
    ['serlingampalli', 'Serilingampally'],
    ['कोन्डापुर', 'Kondapur'],
    ['కుకట్ పల్లి', 'Kukatpally'],
    ['Kondapur, Hyderabad, Telangana 500084', 'Kondapur'],
    ['కొండాపూర్, హైదరాబాద్', 'Kondapur'],
    ['मियापुर के पास', 'Miyapur'],
    ['near Nizampet road', 'Nizampet'],
    ['Road No. 12, Banjara Hills', 'Banjara Hills'],
    ['6th Phase KPHB', 'KPHB Colony'],
    ['Lotus Towers, Kokapet, Outer Ring Road', 'Kokapet'],
    ['Teachers Colony Manikonda', 'Manikonda'],
    ['Kothaguda Kondapur', 'Kothaguda'],
    ['Medchal Road, Kompally', 'Kompally'],
    ['Yapral, Secunderabad', 'Yapral'],
    ['Pedda Amberpet, Vijayawada Highway', 'Pedda Amberpet'],
  ])('%s is %s', (text, name) => {
    expect(resolved(text)).toBe(name);
    expect(suggested(text)[0]).toBe(name);
  });

  test.each([
    ['Hyderabad', 'the whole city'],
    ['Konda', 'half a name'],
    ['Marredpally', 'East or West'],
    ['Kondapur, Uppal', 'two places far apart'],
    ['Sri Ram Nagar', 'not Ram Nagar'],
    ['Sai Nagar', 'not Shaheen Nagar'],
    ['Malkapur', 'not Mallapur'],
    ['Lotus Towers, Medchal Road', 'anywhere on a long road'],
    ['Kondapur, Bangalore', 'another city'],
  ])('%s is not resolved: %s', text => {
    expect(resolveLocality(text)).toBeNull();
  });

  test('a place in another city gives no match', () => {
    const places = [...PLACES_IN_OTHER_CITIES, 'Kanpur', 'Gandhi Nagar, Bengaluru'];
    expect(places.filter(text => resolved(text) || suggested(text).length > 0)).toEqual([]);
  });

  test('case, spacing, punctuation and the name of the city change nothing', () => {
    const gap = fc.constantFrom('', '  ', '-', '. ', '\u00a0');
    const city = fc.constantFrom('', ' ', ', Hyderabad', ' hyd 500032');
    fc.assert(
      fc.property(spelling, gap, city, ({ name, text }, between, after) => {
        const typed = ` ${text.toUpperCase().replace(/ /g, between)}${after}`;
        expect([resolved(typed), suggested(typed)[0]]).toEqual([name, name]);
      }),
      { numRuns: 500 },
    );
  });
});

describe('autocomplete', () => {
  test.each([
    ['g', 'Gachibowli'],
    ['म', 'Madhapur'],
    ['కొ', 'Kondapur'],
    ['kph', 'KPHB Colony'],
    ['hills', 'Banjara Hills'],
    ['jublee', 'Jubilee Hills'],
    ['kodnapur', 'Kondapur'],
    ['kondaour', 'Kondapur'],
    ['gachibwoli', 'Gachibowli'],
    ['manikpnda', 'Manikonda'],
    ['high tech city', 'Hitech City'],
    ['कोडापुर', 'Kondapur'],
    ['మనికొడ', 'Manikonda'],
    ['Kondapur, Hyder', 'Kondapur'],
  ])('%s suggests %s first', (text, name) => {
    expect(suggested(text)[0]).toBe(name);
  });

  test('gives eight suggestions unless told otherwise', () => {
    expect(suggested('k')).toHaveLength(8);
    expect(suggested('k', 2)).toEqual(['Kondapur', 'Kukatpally']);
  });

  test.each(['', '  ', '.,-', '🏠', '्', `Kondapur${' '.repeat(200)}`])('%j finds nothing', text => {
    expect(suggested(text)).toEqual([]);
    expect(resolveLocality(text)).toBeNull();
  });

  test('a place is on offer at every keystroke of its name', () => {
    fc.assert(
      fc.property(spelling, ({ name, text }) => {
        for (let typed = 1; typed <= text.length; typed++) {
          expect(suggested(text.slice(0, typed), Infinity)).toContain(name);
        }
      }),
    );
  });

  test('a long name survives one dropped or doubled letter', () => {
    const longName = fc.constantFrom(
      ...LOCALITIES.map(({ name }) => name).filter(name => /^\w{12,}$/.test(name)),
    );
    fc.assert(
      fc.property(
        longName,
        fc.integer({ min: 1, max: 11 }),
        fc.constantFrom(0, 2),
        (name, at, times) => {
          const typed = name.slice(0, at) + name.charAt(at).repeat(times) + name.slice(at + 1);
          expect(suggested(typed)).toContain(name);
        },
      ),
    );
  });

  test('any text gives distinct places within the limit', () => {
    const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(anyText, fc.nat(10), (text, limit) => {
        const names = suggested(text, limit);
        expect(names).toEqual([...new Set(names)].slice(0, limit));
      }),
    );
  });
});

describe('the parts', () => {
  test.each([
    ['Ameerpet', 'Amir Peth', 'అమీర్‌పేట్'],
    ['Gachibowli', 'गच्चीबौली', 'గచ్చిబౌలి'],
    ['Kompally', 'कोंपल्ली', 'కొంపల్లి'],
  ])('%s, %s and %s share a key', (...texts) => {
    expect(new Set(texts.map(phoneticKey)).size).toBe(1);
  });

  test('stopping at a budget gives the same distance as working it all out', () => {
    const key = fc.string({ unit: fc.constantFrom(...'aeikgr'), maxLength: 7 });
    fc.assert(
      fc.property(key, key, fc.nat(6), (typed, name, budget) => {
        const { whole, start } = soundDistance(typed, name, 100);
        const capped = (cost: number) => (cost <= budget ? cost : Infinity);
        expect(soundDistance(typed, name, budget)).toEqual({
          whole: capped(whole),
          start: capped(start),
        });
      }),
      { numRuns: 2000 },
    );
  });

  test('finds the places within a sentence', () => {
    expect(findMentions(wordsOf('2 BHK in jubli hills or kondpur, not Pune'))).toMatchObject([
      { place: { name: 'Jubilee Hills' }, start: 3, end: 5 },
      { place: { name: 'Kondapur' }, start: 6, end: 7 },
      { place: 'elsewhere', start: 8, end: 9 },
    ]);
  });
});
