import { expect, type Page } from '@playwright/test';
import { currentStack } from '../../../dev/stack/environment';
import { inspectScreen } from './inspect';

/** One user's app, driven by what its screen says. */
export class Phone {
  account;

  constructor(readonly page: Page) {}

  async launch() {
    await this.page.goto('/app.html');
    await this.page.waitForFunction(() => window.pakka);
  }

  async signIn(account) {
    this.account = account;
    await this.page.evaluate(phone => window.pakka.signIn(phone), account.phone);
    await expect(this.page.getByRole('tab').first()).toBeVisible();
  }

  /** A string has to be the whole name. */
  control(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button = name => this.control('button', name);
  field = name => this.control('textbox', name);
  text = text => this.inView(this.page.getByText(text));
  all = testId => this.inView(this.page.getByTestId(testId));

  /** A closed tab is still drawn, underneath the open one. */
  inView(locator) {
    return locator.filter({ visible: true }).and(this.page.locator(':not([aria-hidden=true] *)'));
  }

  // A sheet comes after the screen under it.
  tap = name => this.button(name).last().click();
  tab = name => this.page.getByRole('tab', { name }).click();
  tick = name => this.control('checkbox', name).last().click();
  type = (name, text) => this.field(name).fill(text);
  back = () => this.tap('Back');

  choose(option, group?) {
    const scope = group ? this.control('radiogroup', group) : this.page;
    return scope.getByRole('radio', { name: option, exact: true }).last().click();
  }

  async pickFiles(button, files) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (await chooser).setFiles(files);
  }

  async sees(...texts) {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  lacks = text => expect(this.text(text)).toHaveCount(0);
  setOffline = offline => this.page.context().setOffline(offline);

  async restart() {
    // The store is written to storage at most every 100 ms.
    await this.page.waitForTimeout(300);
    await this.page.reload();
  }

  /** Does something, and waits until Firestore has taken the write that it causes. */
  async saving(action) {
    // The app commits its push token by itself, shortly after sign-in.
    const committed = this.page.waitForResponse(
      response =>
        response.url().includes('documents:commit') &&
        !response.request().postData().includes('/pushTokens/'),
    );
    await action();
    expect((await committed).ok()).toBe(true);
  }

  /** The phone has a network, but Firebase does not answer. Gives the way to end that. */
  async loseServer() {
    const { firestore, functions } = currentStack().ports;
    const isFirebase = url => [firestore, functions].includes(Number(url.port));
    await this.page.route(isFirebase, route => route.abort());
    return () => this.page.unroute(isFirebase);
  }

  inspect = name => inspectScreen(this, name);

  /** Inspects the screen of `routeName`. screenCoverage.spec.ts requires one call for each route. */
  async inspectRoute(routeName) {
    await expect(this.all(`screen-${routeName}`)).toBeVisible();
    await this.inspect(routeName);
  }
}
