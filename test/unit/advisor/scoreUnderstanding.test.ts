import { scoreUnderstanding } from '../../../domain/advisor/understandRequest';

test.each(['', ' ?! ', 'zxq blorp', 'the of a', 'के में है', 'లో కి'])('%j scores 0', text => {
  expect(scoreUnderstanding(text)).toBe(0);
});

test.each(['good morning', 'इसके कागज़ ठीक हैं?'])('%s scores above 0 without criteria', text => {
  expect(scoreUnderstanding(text)).toBeGreaterThan(0);
});

test('more criteria score higher', () => {
  expect(scoreUnderstanding('ఉప్పల్ లో యాభై లక్షల లోపు ఫ్లాట్')).toBeGreaterThan(
    scoreUnderstanding('flat flat flat in uppal'),
  );
});

test('unrecognized words lower the score', () => {
  expect(scoreUnderstanding('flat in uppal zxq blorp')).toBeLessThan(
    scoreUnderstanding('flat in uppal'),
  );
});

test('a fully recognized request scores the same in every language', () => {
  expect(['flat in uppal', 'उप्पल में फ्लैट चाहिए', 'ఉప్పల్‌లో ఫ్లాట్ కావాలి'].map(scoreUnderstanding)).toEqual([
    3, 3, 3,
  ]);
});
