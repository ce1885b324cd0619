import { test as base, expect } from '@playwright/test';
import { closeSeedContext } from '../../../dev/seed/plant/context';
import { plantAccount } from '../../../dev/seed/plant/plantAccount';
import { emptyDatabase, moveClock } from '../../support/stack';
import { Phone } from './phone';

export { expect };

/** Each test starts with an empty database, and fails if any of its phones throws. */
export const test = base.extend({
  database: [async ({}, run) => run().then(closeSeedContext), { scope: 'worker', auto: true }],

  async newPhone({ browser }, run) {
    await emptyDatabase();
    await moveClock(0);
    const contexts = [];
    const errors = [];
    await run(async (account, options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const phone = new Phone(await context.newPage());
      phone.page.on('pageerror', error => errors.push(error.stack));
      // React reports what an error boundary catches to the console alone.
      phone.page.on(
        'console',
        line => /^(%o\s+%s\s+%s\s+)?\w*Error:/.test(line.text()) && errors.push(line.text()),
      );
      await phone.launch();
      if (account) await phone.signIn(account);
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },
});

export const aSeeker = (name = 'Ananya Rao') => plantAccount({ name });
export const anOwner = () => plantAccount({ name: 'Srinivas Reddy', sellerKind: 'owner' });
export const aBuilder = (name = 'Tangedu Habitats') =>
  plantAccount({ name, sellerKind: 'builder' });
export const aReviewer = () =>
  plantAccount({ name: 'Kavitha Menon', roles: ['seeker', 'reviewer'] });
