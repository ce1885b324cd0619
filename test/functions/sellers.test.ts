import { refusalOf, testBackend } from '../support/backend';

const { call, media, addUser, addSeller, addReviewer, claimsOf, read, readAll } = testBackend();

const REFUSE = { verdict: 'refuse', reason: 'The photo is blurred.' };

const applicationBy = user => ({
  sellerKind: 'agent',
  name: 'Farah Siddiqui',
  idKind: 'pan',
  agentReraId: 'A02400001234',
  proofs: [
    { kind: 'photoId', storagePath: media.upload(user, 'paper') },
    {
      kind: 'agentCertificate',
      storagePath: media.upload(user, 'paper', { contentType: 'application/pdf' }),
    },
  ],
});

const decide = (reviewer, { id }, decision = {}) =>
  refusalOf(
    call(
      'decideSeller',
      { userId: id, revision: 1, verdict: 'verify', reason: '', ...decision },
      reviewer,
    ),
  );

async function applicant(fields) {
  const user = await addUser(fields);
  const input = applicationBy(user);
  await call('applyAsSeller', input, user);
  return { user, input, stored: () => read(`sellerApplications/${user.id}`) };
}

test('applying adds the seller role and seals the proofs, but verifies nobody', async () => {
  const { user, input, stored } = await applicant();
  expect(await stored()).toMatchObject({
    userId: user.id,
    status: 'pending',
    revision: 1,
    proofs: [{ contentType: 'image/jpeg' }, { contentType: 'application/pdf' }],
  });
  expect(await read(`users/${user.id}`)).toMatchObject({
    roles: ['seeker', 'seller'],
    sellerVerified: false,
    sellerKind: null,
  });
  expect(input.proofs.map(proof => media.isSealed(proof.storagePath))).toEqual([true, true]);
});

test("someone else's ID is refused", async () => {
  const [user, other] = [await addUser(), await addUser()];
  expect(await refusalOf(call('applyAsSeller', applicationBy(other), user))).toEqual({
    code: 'fileRefused',
    field: 'proofs[0]',
  });
  expect(await read(`sellerApplications/${user.id}`)).toBeUndefined();
});

test('a waiting or verified applicant may retry, but not apply anew', async () => {
  const { user, input, stored } = await applicant();
  const apply = (data, who = user) => refusalOf(call('applyAsSeller', data, who));
  expect(await apply(input)).toBeNull();
  expect(await apply({ ...input, name: 'Other' })).toEqual({ code: 'wrongStatus' });
  await decide(await addReviewer(), user);
  expect(await apply(input)).toBeNull();
  expect(await apply(applicationBy(user))).toEqual({ code: 'wrongStatus' });
  expect(await stored()).toMatchObject({ status: 'verified', revision: 1 });

  const seller = await addSeller();
  expect(await apply(applicationBy(seller), seller)).toEqual({ code: 'wrongStatus' });
});

test('verifying sets the profile and the claim, and a retry is logged once', async () => {
  const [{ user }, reviewer] = [await applicant(), await addReviewer()];
  expect(await decide(reviewer, user)).toBeNull();
  expect(await decide(reviewer, user)).toBeNull();
  expect(await decide(reviewer, user, REFUSE)).toEqual({ code: 'wrongStatus' });
  expect(await read(`users/${user.id}`)).toMatchObject({
    name: 'Meera',
    sellerVerified: true,
    sellerKind: 'agent',
    verifiedName: 'Farah Siddiqui',
  });
  expect(await claimsOf(user)).toEqual({ reviewer: false, sellerVerified: true });
  expect(await readAll('auditLog', { subjectId: user.id })).toMatchObject([
    { action: 'sellerVerified', actorId: reviewer.id },
  ]);
});

test('a refused applicant sees why and applies again, and the replaced proof goes', async () => {
  const [{ user, input, stored }, reviewer] = [await applicant(), await addReviewer()];
  expect(await decide(reviewer, user, { verdict: 'refuse' })).toMatchObject({
    problem: 'reasonNeeded',
  });
  await decide(reviewer, user, REFUSE);
  expect(await stored()).toMatchObject({ status: 'refused', refuseReason: REFUSE.reason });
  expect((await claimsOf(user)).sellerVerified).toBe(false);

  const proofs = [applicationBy(user).proofs[0], input.proofs[1]];
  await call('applyAsSeller', { ...input, proofs }, user);
  expect(await stored()).toMatchObject({ status: 'pending', revision: 2, refuseReason: null });
  expect(input.proofs.map(proof => media.has(proof.storagePath))).toEqual([false, true]);
  expect(await decide(reviewer, user)).toEqual({ code: 'stale' });
});

test('nobody decides their own application, or one that was never made', async () => {
  const { user: reviewer } = await applicant({ roles: ['seeker', 'reviewer'] });
  expect(await decide(reviewer, reviewer)).toEqual({ code: 'ownCase' });
  expect(await decide(reviewer, await addUser())).toEqual({ code: 'notFound' });
});

test('of two reviewers at once, one decides, and the claim agrees', async () => {
  const [{ user, stored }, first, second] = [
    await applicant(),
    await addReviewer(),
    await addReviewer(),
  ];
  const outcomes = await Promise.all([decide(first, user), decide(second, user, REFUSE)]);
  expect(outcomes.filter(Boolean)).toEqual([{ code: 'wrongStatus' }]);
  const sellerVerified = outcomes[0] === null;
  expect((await stored()).status).toBe(sellerVerified ? 'verified' : 'refused');
  expect(await read(`users/${user.id}`)).toMatchObject({ sellerVerified });
  expect(await claimsOf(user)).toMatchObject({ sellerVerified });
  expect(await readAll('auditLog', { subjectId: user.id })).toHaveLength(1);
});
