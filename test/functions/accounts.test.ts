import { runOps } from '../../functions/src/ops/cli';
import { refusalOf, testBackend } from '../support/backend';

const backend = testBackend();
const { call, clock, auth, addUser, addReviewer, claimsOf, newPhone, read, readAll } = backend;

const PROFILE = { name: 'మీరా', role: 'seller', acceptsTerms: true, lang: 'te' };
const rolesOf = async ({ id }) => (await read(`users/${id}`)).roles;

async function newcomer() {
  const phone = newPhone();
  return { id: (await auth.createUser({ phoneNumber: phone })).uid, phone };
}

describe('createProfile', () => {
  test('makes the profile once', async () => {
    const user = await newcomer();
    const createdAt = backend.timestamp();
    await Promise.all([call('createProfile', PROFILE, user), call('createProfile', PROFILE, user)]);
    clock.advance(1000);
    await call('createProfile', { ...PROFILE, name: 'Other' }, user);
    expect(await read(`users/${user.id}`)).toEqual({
      mutedTopics: [],
      ...user,
      name: 'మీరా',
      roles: ['seeker', 'seller'],
      sellerVerified: false,
      sellerKind: null,
      verifiedName: null,
      lang: 'te',
      termsAcceptedAt: createdAt,
      createdAt,
      deletedAt: null,
    });
  });

  test.each([{ acceptsTerms: false }, { role: 'reviewer' }, { name: '' }])(
    'refuses %j',
    async fault => {
      const refusal = await refusalOf(
        call('createProfile', { ...PROFILE, ...fault }, await newcomer()),
      );
      expect(refusal).toMatchObject({ code: 'invalid', field: Object.keys(fault)[0] });
    },
  );

  test('refuses the token of a deleted account, or of one that never proved a number', async () => {
    const deleted = await newcomer();
    await auth.deleteUser(deleted.id);
    for (const user of [deleted, { id: (await auth.createUser({})).uid }]) {
      expect(await refusalOf(call('createProfile', PROFILE, user))).toEqual({ code: 'signedOut' });
      expect(await read(`users/${user.id}`)).toBeUndefined();
    }
  });
});

test('chooseRole turns selling on and off, and leaves the staff role alone', async () => {
  const user = await addReviewer();
  await call('chooseRole', { role: 'seller' }, user);
  await call('chooseRole', { role: 'seller' }, user);
  expect(await rolesOf(user)).toEqual(['seeker', 'reviewer', 'seller']);
  await call('chooseRole', { role: 'seeker' }, user);
  expect(await rolesOf(user)).toEqual(['seeker', 'reviewer']);
});

describe('ops', () => {
  const ops = line => runOps([...line.split(' '), '--project', backend.projectId], backend.ports);

  test('grants and revokes the staff role, and logs each change once', async () => {
    const user = await addUser();
    const spaced = `${user.phone.slice(3, 8)} ${user.phone.slice(8)}`;
    expect(await ops(`grant-reviewer 0${spaced}`)).toBe(`+91 ${spaced} is a reviewer now.`);
    await ops(`grant-reviewer +91 ${spaced}`);
    expect(await rolesOf(user)).toEqual(['seeker', 'reviewer']);
    expect(await claimsOf(user)).toEqual({ reviewer: true, sellerVerified: false });

    await ops(`revoke-reviewer ${user.phone}`);
    expect(await rolesOf(user)).toEqual(['seeker']);
    expect(await claimsOf(user)).toEqual({ reviewer: false, sellerVerified: false });
    const log = await readAll('auditLog', { subjectId: user.id, actorId: 'operator' });
    expect(log.map(entry => entry.action).sort()).toEqual(['reviewerGranted', 'reviewerRevoked']);
  });

  test('leaves the document alone if the claims cannot be set first', async () => {
    const user = await addUser();
    jest
      .spyOn(Object.getPrototypeOf(auth), 'setCustomUserClaims')
      .mockRejectedValue(new Error('Down'));
    await expect(ops(`grant-reviewer ${user.phone}`)).rejects.toThrow('Down');
    expect(await rolesOf(user)).toEqual(['seeker']);
  });

  test.each([
    ['promote', /^Give one of these commands: .*grant-reviewer PHONE/],
    ['grant-reviewer', /^Give a mobile number/],
    ['grant-reviewer 12345', /^Give a mobile number/],
    ['grant-reviewer 9848022338', /^\+91 98480 22338 has no profile/],
  ])('explains what is wrong with "%s"', (line, message) =>
    expect(ops(line)).rejects.toThrow(message),
  );

  test('never guesses the project', () =>
    expect(runOps(['grant-reviewer', '9848022338'], backend.ports)).rejects.toThrow('--project'));
});
