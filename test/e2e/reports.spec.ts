import { readFile } from 'node:fs/promises';
import { listTransactions, saveTransaction } from '../../dev/billing/storeApi';
import { seedContext } from '../../dev/seed/plant/context';
import { plantListing } from '../../dev/seed/plant/plantListing';
import { currentStack, webOrigin } from '../../dev/stack/environment';
import { TITLE_CHECKS } from '../../domain/titleReport/checks';
import { anOwner, aReviewer, aSeeker, expect, test } from './support/fixtures';
import { openQueue } from './support/steps';

const listStorePayments = () => listTransactions(webOrigin(currentStack()));

async function changeLastPayment(status) {
  const { id } = (await listStorePayments()).at(-1);
  await saveTransaction(webOrigin(currentStack()), { id, status });
}

async function openOffer(newPhone) {
  await plantListing({ seller: await anOwner() });
  const buyer = await newPhone(await aSeeker());
  await buyer.all('listing-card').click();
  await buyer.tap(/^Full title report/);
  return buyer;
}

async function payAtStore(buyer, choice) {
  await buyer.tap('Buy for ₹999');
  await buyer.tap(choice);
}

async function openFirstOrder(newPhone) {
  const reviewer = await newPhone(await aReviewer());
  await openQueue(reviewer, 'Title reports');
  await reviewer.tap(/Due /);
  return reviewer;
}

async function readPdfText(path) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(await readFile(path)) }).promise;
  const strings = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    strings.push(...items.map(item => item.str));
  }
  return strings.join(' ');
}

test('8: a bought report has four sections and a score, and is charged once @acceptance', async ({
  newPhone,
}) => {
  const buyer = await openOffer(newPhone);
  const earlierPaymentCount = (await listStorePayments()).length;
  await expect(buyer.button('Buy for ₹999')).toBeEnabled();
  await buyer.inspect('report-offer');
  await payAtStore(buyer, 'Pay ₹999');
  await buyer.sees('Preparing report, usually within 48 h.');
  await buyer.inspect('report-preparing');
  await buyer.back();

  const reviewer = await openFirstOrder(newPhone);
  for (let index = 0; index < TITLE_CHECKS.length; index++) {
    const finding = reviewer.all('finding').nth(index);
    await finding.getByRole('radio', { name: index === 0 ? 'Concern' : 'Clear' }).click();
    await finding.getByRole('textbox', { name: 'Source' }).fill('Sub-Registrar');
  }
  await reviewer.field('Note for the buyer').first().fill('The 1998 deed is a <copy>.');
  await reviewer.inspectRoute('ReviewOrder');
  await reviewer.tap('Send report');

  await buyer.all('push-banner').click();
  await expect(buyer.control('img', 'Trust Score: 94 / 100')).toBeVisible();
  await buyer.inspectRoute('TitleReport');
  await buyer.back();
  await buyer.tap(/^Full title report/);
  await buyer.tap('Open the PDF');
  await expect(buyer.page.locator('canvas').first()).toBeVisible();
  await buyer.inspectRoute('ReportPdf');
  const download = buyer.page.waitForEvent('download');
  await buyer.tap('Save the PDF');

  expect(await readPdfText(await (await download).path())).toMatch(
    /Trust Score: 94.*Land records.*The 1998 deed is a <copy>.*Encumbrance.*Litigation.*Approvals/,
  );
  expect(await listStorePayments()).toHaveLength(earlierPaymentCount + 1);
});

test('a cancelled or failed payment records nothing', async ({ newPhone }) => {
  const buyer = await openOffer(newPhone);
  await payAtStore(buyer, 'Cancel');
  await payAtStore(buyer, 'Fail');
  await buyer.sees('The store could not take the payment.');
  expect((await seedContext().collections.purchases.get()).size).toBe(0);
});

test('a payment that settles late is recovered at the next launch', async ({ newPhone }) => {
  const buyer = await openOffer(newPhone);
  await payAtStore(buyer, 'Stay pending');
  await buyer.sees('Your payment is pending with the store.');
  await changeLastPayment('paid');
  await buyer.restart();
  await buyer.tab('Profile');
  await buyer.tap('My reports');
  await buyer.sees('Preparing report');
});

test('where only the customer can ask, the refund shows once the store confirms it', async ({
  newPhone,
}) => {
  const buyer = await openOffer(newPhone);
  await payAtStore(buyer, /^Pay, where only the customer/);
  await buyer.sees('Preparing report');
  const reviewer = await openFirstOrder(newPhone);
  await reviewer.tap('Cannot fulfil');
  await reviewer.type('Reason', 'The office has no records.');
  await reviewer.tap('Cannot fulfil');

  await buyer.all('push-banner').click();
  await buyer.sees('Your store refunds only when you ask.');
  await buyer.inspectRoute('MyReports');
  await changeLastPayment('refunded');
  await buyer.sees('Your payment was refunded.');
});

test('a payment that could not be recorded blocks a second one', async ({ newPhone }) => {
  const buyer = await openOffer(newPhone);
  await buyer.page.route(/submitReceipt/, route => route.abort());
  await payAtStore(buyer, 'Pay ₹999');
  await buyer.sees('You have paid, but');
  const failedRecovery = buyer.page.waitForEvent('requestfailed');
  await buyer.tap('Buy for ₹999');
  await failedRecovery;
  await buyer.sees('You have paid, but');

  await buyer.page.unroute(/submitReceipt/);
  await buyer.tap('Buy for ₹999');
  await buyer.sees('Preparing report');
});
