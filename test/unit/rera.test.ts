import fc from 'fast-check';
import { readReraId } from '../../domain/rera';
import { anyText, retyped } from '../support/typedText';

test.each([
  'P09900000001',
  ' p09900000001 ',
  'P-099-0000-0001',
  'P 099 00000001',
  'P०९९००००000१',
  'p౦౯౯౦౦౦౦౦౦౦౧',
])('reads %j', text => {
  expect(readReraId(text, 'project')).toEqual({ value: 'P09900000001' });
});

test.each([
  '',
  '09900000001',
  'P0990000001',
  'P099000000011',
  'PO9900000001',
  'X09900000001',
  'applied for',
])('%j is in neither format', text => {
  expect(readReraId(text, 'project')).toEqual({ problem: 'reraProjectFormat' });
  expect(readReraId(text, 'agent')).toEqual({ problem: 'reraAgentFormat' });
});

test('a number of the other kind is named as such', () => {
  expect(readReraId('A09900000001', 'project')).toEqual({ problem: 'reraIsAgentNumber' });
  expect(readReraId('P09900000001', 'agent')).toEqual({ problem: 'reraIsProjectNumber' });
});

test('overlong text is refused', () => {
  expect(readReraId(`P09900000001${' '.repeat(1e6)}`, 'project')).toEqual({
    problem: 'reraProjectFormat',
  });
});

test.each([
  ['project', /^P\d{11}$/],
  ['agent', /^A\d{11}$/],
])('digits, case and spacing make no difference to %s numbers', (kind, shape) => {
  fc.assert(
    fc.property(fc.stringMatching(shape), fc.nat(12), fc.gen(), (value, gap, draw) => {
      const typed = draw(retyped, `${value.slice(0, gap)} ${value.slice(gap)}`);
      expect(readReraId(typed, kind)).toEqual({ value });
    }),
  );
});

test('any text gives a well-formed number or a problem', () => {
  fc.assert(
    fc.property(anyText('p', 'A', '099', '00000001', '-', ' '), text => {
      const { value, problem } = readReraId(text, 'project');
      expect(value ?? problem).toMatch(/^(P\d{11}|reraProjectFormat|reraIsAgentNumber)$/);
    }),
  );
});
