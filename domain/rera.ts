import { withoutSeparators } from './digits';

type ReraProblem =
  'reraProjectFormat' | 'reraAgentFormat' | 'reraIsAgentNumber' | 'reraIsProjectNumber';

const MAX_LENGTH = 64;
const TELANGANA_NUMBER = /^[PA]\d{11}$/;

const KINDS = {
  project: { letter: 'P', malformed: 'reraProjectFormat', otherKind: 'reraIsAgentNumber' },
  agent: { letter: 'A', malformed: 'reraAgentFormat', otherKind: 'reraIsProjectNumber' },
} as const;

/** Checks the form of a Telangana RERA number. Only the state's register says whether it is real. */
export function readReraId(
  text: string,
  expected: 'project' | 'agent',
): { value: string } | { problem: ReraProblem } {
  const { letter, malformed, otherKind } = KINDS[expected];
  if (text.length > MAX_LENGTH) {
    return { problem: malformed };
  }
  const value = withoutSeparators(text).toUpperCase();
  if (!TELANGANA_NUMBER.test(value)) {
    return { problem: malformed };
  }
  return value.startsWith(letter) ? { value } : { problem: otherKind };
}
