import fc from 'fast-check';

const SCRIPTS = ['0123456789', '०१२३४५६७८९', '౦౧౨౩౪౫౬౭౮౯', '０１２３４５６７８９'];

/** The same text as another person might type it: other digits, case, spacing and margins. */
export const retyped = text =>
  fc
    .record({
      digits: fc.constantFrom(...SCRIPTS),
      space: fc.constantFrom(' ', '  ', '\u00a0', '\t'),
      margin: fc.constantFrom('', ' ', '\n', '\u200e'),
      cased: fc.mixedCase(fc.constant(text)),
    })
    .map(
      ({ digits, space, margin, cased }) =>
        margin + cased.replace(/\d/g, digit => digits[digit]).replace(/ /g, space) + margin,
    );

/** Any text at all, or a jumble of pieces that a reader knows, which gets further into it. */
export const anyText = (...pieces) =>
  fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...pieces), maxLength: 6 }),
  );
