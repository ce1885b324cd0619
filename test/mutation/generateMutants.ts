import { parseRules, type Span } from './parseRules';
import { weakenStatement, type Edit } from './weakenStatement';

export interface Mutant {
  /** `scope: original -> replacement`, which stays the same when lines move. */
  description: string;
  line: number;
  /** The lines of the `allow` statements that evaluate the mutated condition. */
  allowLines: Set<number>;
  source: string;
}

/** Returns each distinct single weakening of `source`, in line order. */
export function generateMutants(source: string): Mutant[] {
  const getLineNumber = (offset: number) => source.slice(0, offset).split('\n').length;
  const readSpan = ({ start, text }: Span) =>
    source.slice(start, start + text.length).replace(/\s+/g, ' ');

  function createMutant({ span, replacement, scope, context }: Edit): Mutant {
    const end = span.start + span.text.length;
    const suffix = context ? ` in ${readSpan(context)}` : '';
    return {
      description: `${scope}: ${readSpan(span)} -> ${replacement}${suffix}`,
      line: getLineNumber(span.start),
      allowLines: new Set(),
      // Line numbers are preserved, so that a compile error points into firestore.rules.
      source:
        source.slice(0, span.start) + replacement + span.text.replace(/./g, '') + source.slice(end),
    };
  }

  const rules = parseRules(source);
  const mutantsBySource = new Map<string, Mutant>();
  for (const statement of rules.allowStatements) {
    for (const edit of weakenStatement(statement, rules)) {
      const mutant = createMutant(edit);
      if (!mutantsBySource.has(mutant.source)) mutantsBySource.set(mutant.source, mutant);
      mutantsBySource.get(mutant.source).allowLines.add(getLineNumber(statement.methods.start));
    }
  }
  mutantsBySource.delete(source);
  return [...mutantsBySource.values()].sort((a, b) => a.line - b.line);
}
