import fc from 'fast-check';
import { DETAIL_FIELDS } from '../../../domain/listing/details';
import {
  checkedChanges,
  LISTING_STATUSES,
  statusAfter,
  TRANSITIONS,
} from '../../../domain/listing/lifecycle';
import { FLAT, paper, photo, SUBMISSION, video } from './examples';

const EVENTS = Object.keys(TRANSITIONS);

describe('statusAfter', () => {
  const MOVES = {
    draft: { submit: 'pending' },
    pending: { approve: 'live', reject: 'rejected', reopen: 'pending', withdraw: 'withdrawn' },
    live: { reopen: 'pending', takeDown: 'rejected', withdraw: 'withdrawn' },
    rejected: { submit: 'pending', withdraw: 'withdrawn' },
    withdrawn: { submit: 'pending' },
  };

  test.each(LISTING_STATUSES)('a %s listing has its own moves and no others', status => {
    const moves = EVENTS.map(event => [event, statusAfter(status, event)]);
    expect(Object.fromEntries(moves.filter(([, next]) => next))).toEqual(MOVES[status]);
  });

  test('whatever happens, a listing is live only straight after an approval of it waiting', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...EVENTS), { minLength: 20 }), events => {
        let status = 'draft';
        for (const event of events) {
          const next = statusAfter(status, event);
          expect(next === 'live').toBe(status === 'pending' && event === 'approve');
          expect(next).not.toBe('draft');
          status = next ?? status;
        }
      }),
    );
  });
});

describe('checkedChanges', () => {
  const CHECKED = {
    type: 'villa',
    mode: 'rent',
    isNewLaunch: true,
    locality: 'Kondapur',
    address: 'Champa Court, Road No. 3',
    pin: { lat: 17.44, lng: 78.35 },
    areaSqft: 1200.5,
    areaBasis: 'carpet',
    price: 60_00_001,
    bhk: 3,
    configurations: [2, 3],
    reraId: 'P99900000002',
    builderName: 'Palapitta Developers',
    possessionDate: '2030-03-31',
  };
  const UNCHECKED = {
    deposit: 50_000,
    furnishing: 'furnished',
    floor: 0,
    ageYears: 4,
    parking: 2,
    facing: 'west',
    title: 'Corner flat',
    description: 'Freshly painted.',
  };
  const EDITS = { ...CHECKED, ...UNCHECKED };
  const withDetails = change => ({ ...SUBMISSION, details: { ...FLAT, ...change } });

  test.each(DETAIL_FIELDS)('an edit of %s', field => {
    expect(EDITS).toHaveProperty(field);
    const changes = checkedChanges(SUBMISSION, withDetails({ [field]: EDITS[field] }));
    expect(changes).toEqual(field in CHECKED ? [field] : []);
  });

  test('names exactly the checked fields among any set of edits', () => {
    fc.assert(
      fc.property(fc.subarray(Object.entries(EDITS)), edits => {
        const changes = checkedChanges(SUBMISSION, withDetails(Object.fromEntries(edits)));
        const checked = edits.map(([field]) => field).filter(field => field in CHECKED);
        expect(changes.sort()).toEqual(checked.sort());
      }),
    );
  });

  test.each([
    ['pin', { lat: 17.44, lng: 78.35 }, { lng: 78.35, lat: 17.44 }, []],
    ['pin', { lat: 17.44, lng: 78.35 }, { lat: 17.44, lng: 78.351 }, ['pin']],
    ['configurations', [2, 3], [2, 3], []],
    ['configurations', [2, 3], [2, 4], ['configurations']],
  ])('compares %s by value: %j and %j', (field, before, after, changes) => {
    const [first, second] = [before, after].map(value => withDetails({ [field]: value }));
    expect(checkedChanges(first, second)).toEqual(changes);
  });

  const { media, papers, ownership } = SUBMISSION;
  test.each([
    ['an added photo', 'media', [...media, photo('roof')]],
    ['an added video', 'media', [...media, video('street')]],
    ['another file under an old id', 'media', [{ ...media[0], storagePath: 'new.jpg' }]],
    ['another thumbnail', 'media', [{ ...media[0], thumbPath: 'new.jpg' }]],
    ['an added paper', 'papers', [...papers, paper('plan', 'approval')]],
    ['a removed paper', 'papers', [papers[0]]],
    ['a relabelled paper', 'papers', [papers[0], paper('tax', 'approval')]],
    ['another owner', 'ownership', { ...ownership, ownerName: 'S Reddy' }],
    ['another survey number', 'ownership', { ...ownership, surveyNumber: '41/3' }],
    ['a door number', 'ownership', { ...ownership, doorNumber: '2-14' }],
  ])('%s needs a review', (_, part, value) => {
    expect(checkedChanges(SUBMISSION, { ...SUBMISSION, [part]: value })).toEqual([part]);
  });

  test('reordering anything, or removing media, needs none', () => {
    const edits = fc.record({
      media: fc.shuffledSubarray(media),
      papers: fc.shuffledSubarray(papers, { minLength: papers.length }),
    });
    fc.assert(
      fc.property(edits, edit => {
        expect(checkedChanges(SUBMISSION, { ...SUBMISSION, ...edit })).toEqual([]);
      }),
    );
  });
});
