import type { Timestamp } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';
import type { Access } from '../../../domain/calls/defineCall';
import { Refusal } from '../../../domain/refusal';
import { HOUR } from '../../../domain/time';
import type { User } from '../../../domain/user';
import { networkOf } from '../helpers/address';
import type { Throttle } from '../helpers/collections';
import type { Context } from '../helpers/context';
import { allowance, tryLater } from '../helpers/throttle';

/** What a handler knows of its caller at each level of access. */
export interface Callers {
  anyone: { network: string };
  signedIn: { id: string };
  member: User<Timestamp>;
  verifiedSeller: User<Timestamp>;
  reviewer: User<Timestamp>;
}

interface Terms {
  name: string;
  access: Access;
  perHour: number | null;
}

/** Staff power needs the role in the claim as well as in the document. */
const withProvenRoles = (user: User<Timestamp>, reviewerClaim: unknown): User<Timestamp> => ({
  ...user,
  roles: user.roles.filter(role => role !== 'reviewer' || reviewerClaim === true),
});

/** A token outlives its account and its role by up to an hour, so the document has the last word. */
function checkAccess(access: Access, user: User<Timestamp> | undefined): void {
  if (user?.deletedAt) throw new Refusal('signedOut');
  if (access === 'signedIn') return;
  if (!user) throw new Refusal('forbidden');
  if (access === 'verifiedSeller' && !user.sellerVerified) throw new Refusal('sellerNotVerified');
  if (access === 'reviewer' && !user.roles.includes('reviewer')) throw new Refusal('forbidden');
}

/** Checks sign-in, access and the hourly limit, and counts the call. */
export async function admit(
  context: Context,
  { name, access, perHour }: Terms,
  { auth, rawRequest }: CallableRequest<unknown>,
): Promise<Callers[Access]> {
  if (access === 'anyone') return { network: networkOf(rawRequest.get('x-forwarded-for')) };
  if (!auth) throw new Refusal('signedOut');

  const calls = allowance(context, `${auth.uid}_${name}`, perHour ?? Infinity, HOUR);
  const [profile, used] = await context.db.getAll(
    context.collections.users.doc(auth.uid),
    calls.ref,
  );
  const stored = profile?.data() as User<Timestamp> | undefined;
  const user = stored && withProvenRoles(stored, auth.token.reviewer);
  checkAccess(access, user);

  const wait = calls.waitAfter(used?.data() as Throttle | undefined);
  if (wait > 0) throw tryLater(wait);
  // No transaction: a burst may overshoot the limit, but calls never queue behind one another.
  await calls.ref.set(calls.oneUse, { merge: true });
  return user ?? { id: auth.uid };
}
