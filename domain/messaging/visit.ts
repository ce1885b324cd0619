import { Refusal } from '../refusal';
import { DAY, HOUR, INDIAN_OFFSET, indianDay, type Millis } from '../time';

export const VISIT_HORIZON_DAYS = 14;
export const VISIT_REMINDER_LEAD = 2 * HOUR;
export const VISIT_ACTIONS = ['propose', 'accept', 'cancel'] as const;

const FIRST_SLOT_HOUR = 8;
const SLOTS_PER_DAY = 12;

export interface Visit {
  startsAt: Millis;
  status: 'proposed' | 'accepted' | 'cancelled';
  proposerId: string;
}

export interface VisitCommand {
  action: (typeof VISIT_ACTIONS)[number];
  /** The time to propose, or the time of the visit that the user saw. */
  startsAt: Millis;
}

/** Returns `visit` itself for a repeated command. Throws a `Refusal` for one that is not allowed. */
export function applyVisitCommand(
  visit: Visit | null,
  { action, startsAt }: VisitCommand,
  userId: string,
  now: Millis,
): Visit {
  if (startsAt <= now || startsAt > now + VISIT_HORIZON_DAYS * DAY)
    throw new Refusal('visitTimeInvalid');
  const isSameTime = visit?.startsAt === startsAt;
  if (action === 'propose') {
    return isSameTime && visit.status !== 'cancelled'
      ? visit
      : { startsAt, status: 'proposed', proposerId: userId };
  }

  if (!isSameTime) throw new Refusal('stale');
  if (action === 'cancel')
    return visit.status === 'cancelled' ? visit : { ...visit, status: 'cancelled' };
  if (visit.status === 'cancelled') throw new Refusal('stale');
  if (visit.proposerId === userId) throw new Refusal('forbidden');
  return visit.status === 'accepted' ? visit : { ...visit, status: 'accepted' };
}

/** The coming days' hourly slots, in Indian time. A day with none left is omitted. */
export function listVisitSlots(now: Millis): Millis[][] {
  const midnight = Date.parse(indianDay(now)) - INDIAN_OFFSET;
  const listSlotsOfDay = (dayIndex: number): Millis[] =>
    Array.from(
      { length: SLOTS_PER_DAY },
      (_, index) => midnight + dayIndex * DAY + (FIRST_SLOT_HOUR + index) * HOUR,
    ).filter(slot => slot > now);
  return Array.from({ length: VISIT_HORIZON_DAYS }, (_, dayIndex) =>
    listSlotsOfDay(dayIndex),
  ).filter(slots => slots.length > 0);
}
