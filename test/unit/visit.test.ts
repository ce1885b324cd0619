import fc from 'fast-check';
import { OTHER_PARTY } from '../../domain/messaging/thread';
import { applyVisitCommand, listVisitSlots, VISIT_ACTIONS } from '../../domain/messaging/visit';
import { Refusal } from '../../domain/refusal';
import { DAY, HOUR } from '../../domain/time';
import { formatIndianTime } from '../../domain/wording/indianTime';

const NOW = Date.UTC(2030, 0, 1, 14);

test('a visit is accepted only at a time that one party proposed and the other accepted', () => {
  const commands = fc.array(
    fc.record({
      action: fc.constantFrom(...VISIT_ACTIONS),
      startsAt: fc.constantFrom(NOW - HOUR, NOW + HOUR, NOW + DAY),
      userId: fc.constantFrom('buyer', 'seller'),
    }),
    { minLength: 30, maxLength: 30 },
  );
  fc.assert(
    fc.property(commands, sequence => {
      let visit = null;
      for (const command of sequence) {
        const before = visit;
        try {
          visit = applyVisitCommand(visit, command, command.userId, NOW);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
        if (visit === before || visit.status !== 'accepted') continue;
        expect(command).toMatchObject({ action: 'accept', startsAt: visit.startsAt });
        expect(before).toEqual({
          status: 'proposed',
          startsAt: visit.startsAt,
          proposerId: OTHER_PARTY[command.userId],
        });
        expect(visit.startsAt).toBeGreaterThan(NOW);
      }
    }),
  );
});

test('at 7:30 pm in India, the first slot is 8 am the next day', () => {
  expect(formatIndianTime(listVisitSlots(NOW)[0][0], 'en')).toMatch(/^Wed, 2 Jan,? 8:00\sam IST$/);
});
