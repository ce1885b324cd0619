import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { Timestamp } from 'firebase-admin/firestore';
import { DAY } from '../../domain/time';
import { createBackend } from '../../functions/src/createBackend';
import { createContext } from '../../functions/src/helpers/context';
import { readSettings } from '../../functions/src/helpers/settings';
import { mirrorClaims } from '../../functions/src/services/accounts';
import { createMemoryBilling, createMemoryPush, memoryMedia, memorySms } from './memoryPorts';
const logger = require('firebase-functions/logger');

/** The facts of a call's refusal, or null if it succeeded. */
export const refusalOf = call =>
  call.then(
    () => null,
    error => error.details ?? Promise.reject(error),
  );

/**
 * The real backend on the emulators, in this process and in a project of its own. Each test
 * starts at the beginning of a new day, and the clock moves only when it is told to.
 */
export function testBackend() {
  if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error('Run this with npm run test:functions');
  process.env.SIGN_IN_CODE_KEY = 'a key for tests';

  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const app = initializeApp({ projectId }, projectId);
  let time = Date.UTC(2030, 0, 1);
  let lastPhone = 9_100_000_000;
  const clock = { now: () => time, advance: millis => (time += millis) };
  const ports = {
    now: clock.now,
    sms: memorySms(),
    media: memoryMedia(),
    push: createMemoryPush(),
    billing: createMemoryBilling(),
  };
  const context = createContext(ports, { app });
  const logs = [];

  beforeEach(() => {
    time += DAY - (time % DAY);
    logs.length = 0;
    for (const level of ['info', 'warn', 'write']) {
      jest.spyOn(logger, level).mockImplementation((...entry) => logs.push(entry));
    }
  });
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => deleteApp(app));

  /** A way to call a backend that shares this one's data, with other ports or settings. */
  function callerWith({ env = {}, ...otherPorts } = {}) {
    const backend = createBackend(
      { ...ports, ...otherPorts },
      { app, settings: readSettings(env) },
    );
    return (name, data, { id, claims = {}, forwardedFor } = {}) =>
      backend[name].run({
        data,
        auth: id && { uid: id, token: claims },
        rawRequest: {
          rawBody: Buffer.from(JSON.stringify({ data })),
          get: header => ({ 'x-forwarded-for': forwardedFor })[header],
        },
      });
  }

  const newPhone = () => `+91${++lastPhone}`;
  const claimsOf = async ({ id }) => (await context.auth.getUser(id)).customClaims;

  async function addUser(fields = {}) {
    const phone = newPhone();
    const { uid: id } = await context.auth.createUser({ phoneNumber: phone });
    const user = {
      id,
      phone,
      name: 'Meera',
      roles: ['seeker'],
      sellerVerified: false,
      sellerKind: null,
      verifiedName: null,
      lang: 'en',
      mutedTopics: [],
      termsAcceptedAt: Timestamp.fromMillis(time),
      createdAt: Timestamp.fromMillis(time),
      deletedAt: null,
      ...fields,
    };
    await context.collections.users.doc(id).set(user);
    await context.db
      .doc(`users/${id}/pushTokens/device`)
      .set({ token: id, updatedAt: user.createdAt });
    await mirrorClaims(context, user);
    return { id, phone, claims: await claimsOf(user) };
  }

  return {
    ...context,
    ...ports,
    projectId,
    clock,
    logs,
    call: callerWith(),
    callerWith,
    newPhone,
    claimsOf,
    addUser,
    addReviewer: () => addUser({ roles: ['seeker', 'reviewer'] }),
    addSeller: fields =>
      addUser({
        roles: ['seeker', 'seller'],
        sellerVerified: true,
        sellerKind: 'owner',
        verifiedName: 'Meera Varma',
        ...fields,
      }),
    timestamp: () => Timestamp.fromMillis(time),
    read: async path => (await context.db.doc(path).get()).data(),
    async readAll(path, equal = {}) {
      const query = Object.entries(equal).reduce(
        (narrowed, [field, value]) => narrowed.where(field, '==', value),
        context.db.collection(path),
      );
      return (await query.get()).docs.map(doc => doc.data());
    },
  };
}
