import { FILE_RULES } from '../../domain/files';
import {
  MAX_OWNERSHIP_LENGTH,
  MAX_PAPERS,
  MAX_PHOTOS,
  MAX_VIDEO_SEC,
  MAX_VIDEOS,
  MEDIA_KINDS,
  PAPER_KINDS,
} from '../../domain/listing/submission';
import { as, isAllowed, seedDocuments, write } from './support/database';
import {
  draftDocument,
  mediaDocument,
  ownershipDocument,
  paperDocument,
  text,
  without,
} from './support/documents';
import { describeAccess, list, read, testFieldValues } from './support/matrix';

const LISTING = 'listings/flat';
const OWNERSHIP = `${LISTING}/private/ownership`;
const MAX_MEDIA = MAX_PHOTOS + MAX_VIDEOS;

const words = max => ({ takes: [text(max)], refuses: [text(max + 1), null, 1, ['x']] });

const PARTS = [
  {
    name: 'a photo',
    path: `${LISTING}/media/cover`,
    build: mediaDocument,
    reads: ['read', 'list'],
    fields: {
      id: { refuses: ['other'] },
      listingId: { refuses: ['other'] },
      kind: { takes: MEDIA_KINDS, refuses: ['audio', null] },
      storagePath: words(300),
      thumbPath: { takes: [null, text(300)], refuses: [text(301), 1] },
      durationSec: { takes: [null, MAX_VIDEO_SEC], refuses: [-1, MAX_VIDEO_SEC + 1, 1.5, '9'] },
      order: { takes: [0, MAX_MEDIA - 1], refuses: [-1, MAX_MEDIA, 0.5, null] },
      uploadState: { takes: ['local', 'uploading', 'done', 'failed'], refuses: ['lost', null] },
    },
  },
  {
    name: 'a paper',
    path: `${LISTING}/papers/deed`,
    build: paperDocument,
    reads: ['read', 'list'],
    fields: {
      id: { refuses: ['other'] },
      kind: { takes: PAPER_KINDS, refuses: ['photoId', null] },
      storagePath: words(300),
      contentType: { takes: FILE_RULES.paper.contentTypes, refuses: ['text/html', null] },
    },
  },
  {
    name: 'the ownership',
    path: OWNERSHIP,
    build: ownershipDocument,
    reads: ['read'],
    fields: Object.fromEntries(
      Object.entries(MAX_OWNERSHIP_LENGTH).map(([field, max]) => [field, words(max)]),
    ),
  },
];

describe.each(PARTS)('$name', ({ path, build, reads, fields }) => {
  const under = (listing, allowed) => ({
    path,
    data: build(),
    change: build(),
    listedBy: { sellerId: 'owner' },
    given: { [LISTING]: listing },
    allowed,
  });
  const strangersDraft = draftDocument({ sellerId: 'stranger' });

  describeAccess(
    'of a draft',
    under(draftDocument(), { owner: [...reads, 'create', 'update', 'delete'] }),
  );
  for (const status of ['pending', 'live', 'rejected', 'withdrawn']) {
    describeAccess(
      `of a ${status} listing`,
      under(draftDocument({ status }), { owner: reads, reviewer: reads }),
    );
  }
  describeAccess('of a deleted draft', under(null, { owner: [...reads, 'delete'] }));
  describeAccess(
    'of a deleted draft whose id a stranger took',
    under(strangersDraft, { owner: [...reads, 'delete'] }),
  );

  test('cannot be overwritten by the stranger who took the id', async () => {
    await seedDocuments({ [LISTING]: strangersDraft, [path]: build() });
    const theirs = build({ sellerId: 'stranger' });
    expect(await isAllowed(write(as('stranger'), { [path]: theirs }))).toBe(false);
  });

  describe('when saved', () => {
    const save = data => write(as('owner'), { [path]: data });
    beforeEach(() => seedDocuments({ [LISTING]: draftDocument() }));

    testFieldValues(change => save(build(change)), {
      ...fields,
      sellerId: { takes: ['owner'], refuses: ['stranger'] },
      extra: { refuses: ['x'] },
    });

    test.each(Object.keys(build()))('needs %s', async field => {
      expect(await isAllowed(save(without(build(), field)))).toBe(false);
    });
  });
});

describe('a draft with as many files as it may have', () => {
  const whole = { [LISTING]: draftDocument(), [OWNERSHIP]: ownershipDocument() };
  for (let order = 0; order < MAX_MEDIA; order++) {
    whole[`${LISTING}/media/m${order}`] = mediaDocument({ id: `m${order}`, order });
  }
  for (let index = 0; index < MAX_PAPERS; index++) {
    whole[`${LISTING}/papers/p${index}`] = paperDocument({ id: `p${index}` });
  }
  const nothing = Object.fromEntries(Object.keys(whole).map(path => [path, null]));
  const countOf = async part =>
    (await list(as('owner'), `${LISTING}/${part}`, { sellerId: 'owner' })).size;

  test('is saved in one batch, which can be sent again', async () => {
    await write(as('owner'), whole);
    await write(as('owner'), whole);
    expect([await countOf('media'), await countOf('papers')]).toEqual([MAX_MEDIA, MAX_PAPERS]);
  });

  test('is deleted in one batch, which can be sent again', async () => {
    await seedDocuments(whole);
    await write(as('owner'), nothing);
    await write(as('owner'), nothing);
    expect([await countOf('media'), await countOf('papers')]).toEqual([0, 0]);
  });
});

test('a reviewer lists the papers of a submitted listing without naming its seller', async () => {
  await seedDocuments({
    [LISTING]: draftDocument({ status: 'pending' }),
    [`${LISTING}/papers/deed`]: paperDocument(),
  });
  expect((await list(as('reviewer'), `${LISTING}/papers`)).size).toBe(1);
});

test('only its seller learns that a draft has no ownership yet', async () => {
  await seedDocuments({ [LISTING]: draftDocument() });
  expect((await read(as('owner'), OWNERSHIP)).exists()).toBe(false);
  expect(await isAllowed(read(as('stranger'), OWNERSHIP))).toBe(false);
});

describeAccess('any other private document', {
  path: `${LISTING}/private/notes`,
  data: ownershipDocument(),
  change: { ownerName: 'S Reddy' },
  given: { [LISTING]: draftDocument() },
  allowed: {},
});
