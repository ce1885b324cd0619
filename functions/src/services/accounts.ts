import { isDeepStrictEqual } from 'node:util';
import { GrpcStatus, type Timestamp, type Transaction } from 'firebase-admin/firestore';
import { OPERATOR } from '../../../domain/audit';
import type { CallInput } from '../../../domain/calls/contract';
import { Refusal } from '../../../domain/refusal';
import { claimsOf, type Role, type User } from '../../../domain/user';
import { recordDecision } from '../helpers/auditLog';
import { timestampNow, type Context } from '../helpers/context';
import { unless } from '../helpers/failure';

export type Member = User<Timestamp>;

export function withRole(roles: Role[], role: Role, isHeld: boolean): Role[] {
  return isHeld ? [...new Set([...roles, role])] : roles.filter(other => other !== role);
}

export function mirrorClaims({ auth }: Context, user: Member): Promise<void> {
  return auth.setCustomUserClaims(user.id, claimsOf(user));
}

/**
 * The one way to change a user's roles. The app refreshes its token as soon as it sees the
 * document change, so the claims are set before the commit. Alone they grant nothing.
 */
export async function changeUser(
  context: Context,
  userId: string,
  change: (user: Member, transaction: Transaction) => Partial<Member> | Promise<Partial<Member>>,
): Promise<void> {
  const ref = context.collections.users.doc(userId);
  let claimsWereSet = false;
  try {
    await context.db.runTransaction(async transaction => {
      const user = (await transaction.get(ref)).data();
      if (!user || user.deletedAt) throw new Refusal('notFound');
      const changed = { ...user, ...(await change(user, transaction)) };
      if (!isDeepStrictEqual(claimsOf(user), claimsOf(changed))) {
        claimsWereSet = true;
        await mirrorClaims(context, changed);
      }
      transaction.set(ref, changed);
    });
  } finally {
    // An attempt that lost a race has set claims for a change that never happened.
    const settled = claimsWereSet && (await ref.get()).data();
    if (settled) await mirrorClaims(context, settled);
  }
}

export async function createProfile(
  context: Context,
  { id }: { id: string },
  { name, role, lang }: CallInput<'createProfile'>,
): Promise<void> {
  // Asking Auth, and not the token, keeps a deleted account from coming back.
  const account = await unless('auth/user-not-found', context.auth.getUser(id));
  if (!account?.phoneNumber || account.disabled) throw new Refusal('signedOut');

  const now = timestampNow(context);
  const user: Member = {
    id,
    phone: account.phoneNumber,
    name,
    roles: withRole(['seeker'], 'seller', role === 'seller'),
    sellerVerified: false,
    sellerKind: null,
    verifiedName: null,
    lang,
    mutedTopics: [],
    termsAcceptedAt: now,
    createdAt: now,
    deletedAt: null,
  };
  await unless(GrpcStatus.ALREADY_EXISTS, context.collections.users.doc(id).create(user));
}

export function chooseRole(
  context: Context,
  { id }: Member,
  { role }: CallInput<'chooseRole'>,
): Promise<void> {
  return changeUser(context, id, ({ roles }) => ({
    roles: withRole(roles, 'seller', role === 'seller'),
  }));
}

export function setReviewer(context: Context, userId: string, isReviewer: boolean): Promise<void> {
  return changeUser(context, userId, ({ roles }, transaction) => {
    if (roles.includes('reviewer') === isReviewer) return {};
    const action = isReviewer ? 'reviewerGranted' : 'reviewerRevoked';
    const decision = { action, actorId: OPERATOR, subjectId: userId, note: '' } as const;
    recordDecision(context, transaction, decision, timestampNow(context));
    return { roles: withRole(roles, 'reviewer', isReviewer) };
  });
}
