import { FILE_RULES } from '../../domain/files';
import { refusalOf, testBackend } from '../support/backend';
import { listingSteps } from '../support/backendListings';

const backend = testBackend();
const { call, callerWith, media, addUser, addSeller, addReviewer, read, readAll } = backend;
const { photo, video, paper, submissionBy } = listingSteps(backend);

const STRANGER = { id: 'stranger' };

let seller, input;
beforeEach(async () => {
  seller = await addSeller();
  input = submissionBy(seller);
});

const submit = (parts = {}) => refusalOf(call('submitListing', { ...input, ...parts }, seller));

test('every file of a listing is sealed, and claimed with its hash', async () => {
  await submit();
  const claims = await readAll('attachments', { holder: `listings/${input.listingId}` });
  expect(claims).toHaveLength(6);
  for (const { storagePath, sha256 } of claims) {
    expect(media.isSealed(storagePath)).toBe(true);
    expect(sha256).toBe((await media.inspect(storagePath)).sha256);
  }
});

test.each([
  ["someone else's photo", () => photo(STRANGER)],
  ["someone else's thumbnail", () => ({ ...photo(seller), thumbPath: photo(STRANGER).thumbPath })],
  ['a missing file', () => ({ ...photo(seller), storagePath: 'public/nothing' })],
  ['a private file as a photo', () => photo(seller, { visibility: 'private' })],
  ['a page as a photo', () => photo(seller, { contentType: 'text/html' })],
  ['an empty photo', () => photo(seller, { bytes: 0 })],
  ['an oversized photo', () => photo(seller, { bytes: FILE_RULES.photo.maxBytes + 1 })],
  ['a video of unknown length', () => video(seller, { durationSec: null })],
])('%s is refused, and nothing is kept', async (_what, item) => {
  expect(await submit({ media: [...input.media, item()] })).toEqual({
    code: 'fileRefused',
    field: 'media[2]',
  });
  expect(await read(`listings/${input.listingId}`)).toBeUndefined();
  expect(media.isSealed(input.media[0].storagePath)).toBe(false);
});

test('a paper is never public, and cannot later become a photo', async () => {
  const papers = [paper(seller, 'saleDeed', { visibility: 'public' })];
  expect(await submit({ papers })).toEqual({ code: 'fileRefused', field: 'papers[0]' });
  await submit();
  const deedAsPhoto = { ...photo(seller), storagePath: input.papers[0].storagePath };
  expect(await submit({ media: [deedAsPhoto] })).toEqual({
    code: 'fileRefused',
    field: 'media[0]',
  });
});

test("a video may last three minutes, by the store's reading", async () => {
  const withVideo = durationSec =>
    submit({ media: [input.media[0], video(seller, { durationSec })] });
  expect(await withVideo(181)).toEqual({ code: 'videoTooLong', field: 'media[1]' });
  expect(await withVideo(180.04)).toBeNull();
  expect((await read(`listings/${input.listingId}`)).media[1].durationSec).toBe(180);
});

test('a file belongs to one listing, even when two claim it at once', async () => {
  const outcomes = await Promise.all([
    submit(),
    submit({ ...submissionBy(seller), papers: input.papers }),
  ]);
  expect(outcomes.filter(Boolean)).toEqual([{ code: 'fileRefused', field: 'papers[0]' }]);
});

test('files that an edit drops are removed', async () => {
  await submit();
  await submit({ media: input.media.slice(1) });
  const paths = input.media.flatMap(item => [item.storagePath, item.thumbPath]);
  expect(paths.map(media.has)).toEqual([false, false, true, true]);
  expect(await readAll('attachments', { uploaderId: seller.id })).toHaveLength(4);
});

test('a removal that fails spares the edit, and is finished after the next', async () => {
  await submit();
  const [dropped, kept] = input.media;
  const remove = jest.spyOn(media, 'remove').mockRejectedValue(new Error('Down'));
  expect(await submit({ media: [kept] })).toBeNull();
  expect(await submit()).toMatchObject({ code: 'fileRefused' });
  remove.mockRestore();
  await submit({ media: [kept] });
  expect(media.has(dropped.storagePath)).toBe(false);
});

test('an absent or failing store is said to be unavailable', async () => {
  const withoutStore = callerWith({ media: undefined });
  const unavailable = { code: 'mediaUnavailable' };
  expect(await refusalOf(withoutStore('submitListing', input, seller))).toEqual(unavailable);
  expect(await refusalOf(withoutStore('linkToPaper', { storagePath: 'a' }, seller))).toEqual(
    unavailable,
  );
  jest.spyOn(media, 'seal').mockRejectedValueOnce(new Error('Down'));
  expect(await submit()).toEqual(unavailable);
  expect(await submit()).toBeNull();
});

describe('a link to a paper', () => {
  const link = (user, { storagePath } = input.papers[0]) =>
    call('linkToPaper', { storagePath }, user);
  const hidden = { code: 'notFound' };

  test('lasts five minutes, and before submission is for its uploader alone', async () => {
    expect(await link(seller)).toEqual({ url: `memory:${input.papers[0].storagePath}?for=300000` });
    expect(await refusalOf(link(await addReviewer()))).toEqual(hidden);
  });

  test('is for reviewers too once submitted, and for nobody else', async () => {
    await submit();
    const [reviewer, other] = [await addReviewer(), await addUser()];
    expect(await refusalOf(link(reviewer))).toBeNull();
    expect(await refusalOf(link(other))).toEqual(hidden);
    expect(await refusalOf(link({ ...other, claims: reviewer.claims }))).toEqual(hidden);
    expect(await refusalOf(link({ ...reviewer, claims: other.claims }))).toEqual(hidden);
    expect(await refusalOf(link(reviewer, { storagePath: 'private/nothing' }))).toEqual(hidden);
  });
});
