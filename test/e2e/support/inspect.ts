import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { seedContext } from '../../../dev/seed/plant/context';

const LARGE = { width: 390, height: 844 };
const SMALL = { width: 360, height: 640 };
const CONTROLS =
  'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab], [role=switch]';

const settled = page =>
  page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) =>
          playState !== 'running' || effect.getTiming().iterations === Infinity,
      ),
  );

const smallControls = page =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(controls =>
      controls
        .filter(control => !control.closest('[aria-hidden=true]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map(control => control.ariaLabel ?? control.textContent),
    );

async function accessProblems(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

async function photograph({ page, account }, file) {
  const speak = lang => account && seedContext().collections.users.doc(account.id).update({ lang });
  const pictures = [];
  for (const lang of account ? ['te', 'hi', 'en'] : ['en']) {
    await speak(lang);
    for (const size of lang === 'hi' ? [SMALL] : [SMALL, LARGE]) {
      await page.setViewportSize(size);
      await page.waitForTimeout(350);
      pictures.unshift(await page.screenshot());
    }
  }
  const join = { across: pictures.length, shim: 8, background: 'gray' };
  await sharp(pictures, { join }).toFile(file);
}

/**
 * Holds the screen to the rules of access. With SCREENSHOTS naming a folder, it also saves the
 * screen there at both sizes and in each language.
 */
export async function inspectScreen(phone, name) {
  await settled(phone.page);
  if (process.env.SCREENSHOTS) await photograph(phone, `${process.env.SCREENSHOTS}/${name}.png`);
  expect.soft(await smallControls(phone.page), `controls under 44 points on ${name}`).toEqual([]);
  expect.soft(await accessProblems(phone.page), `axe on ${name}`).toEqual([]);
}
