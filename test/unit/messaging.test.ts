import fc from 'fast-check';
import { parseLink } from '../../domain/links';
import { createPreview } from '../../domain/messaging/message';
import { detectScamRisk } from '../../domain/messaging/scamRisk';
import { mergeLatestPage } from '../../domain/queries/mergePages';
import { PAGE_LIMIT, toPage } from '../../domain/queries/querySpec';

test.each([
  ['Pay ₹5,000 ADVANCE to hold it', 'advancePayment'],
  ['please pay 2000 in advance', 'advancePayment'],
  ['token amount bhej do', 'advancePayment'],
  ['పదివేలు అడ్వాన్స్‌గా పంపండి', 'advancePayment'],
  ['पहले बयाना भेजिए', 'advancePayment'],
  ['tell me the O.T.P', 'secretCode'],
  ['ఓటీపీ చెప్పండి', 'secretCode'],
  ['share the code you just got', 'secretCode'],
  ['Scan this QR to receive the rent', 'qrScan'],
  ['क्यूआर कोड स्कैन करो', 'qrScan'],
  ['Thanks in advance!', null],
  ['The PIN code is 500084', null],
  ['pin code batao', null],
  ['I will scan the deed tonight', null],
])('detectScamRisk(%j) is %s', (message, expected) => {
  expect(detectScamRisk(message)).toBe(expected);
});

test('createPreview never splits a surrogate pair', () => {
  expect(createPreview(`a${'🏠'.repeat(200)}`)).toBe(`a${'🏠'.repeat(119)}…`);
});

test('mergeLatestPage always yields the newest rows with no gap or repeat', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(45), { maxLength: 12 }), burstSizes => {
      const rows = [];
      let loaded;
      for (const burstSize of burstSizes) {
        for (let index = 0; index < burstSize; index++) rows.unshift({ id: String(rows.length) });
        loaded = mergeLatestPage(loaded, toPage(rows.slice(0, PAGE_LIMIT)));
        expect(loaded.items).toEqual(rows.slice(0, loaded.items.length));
        expect(loaded.hasMore).toBe(loaded.items.length < rows.length);
      }
    }),
  );
});

test.each([
  ['pakka://listing/Ab-1', { kind: 'listing', id: 'Ab-1' }],
  [' PAKKA://Listing/Ab-1/?from=chat ', { kind: 'listing', id: 'Ab-1' }],
  ['pakka://dashboard', { kind: 'dashboard', id: '' }],
  ['pakka://listing', null],
  ['pakka://listing/a/b', null],
  ['pakka://admin/a', null],
  ['https://listing/a', null],
])('parseLink(%j) is %j', (url, expected) => {
  expect(parseLink(url)).toEqual(expected);
});
