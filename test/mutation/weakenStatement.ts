import {
  findBounds,
  parseMapEquality,
  type AllowStatement,
  type Condition,
  type ParsedRules,
  type Span,
} from './parseRules';

export interface Edit {
  span: Span;
  replacement: string;
  /** Names the enclosing function or `allow` statement. */
  scope: string;
  /** The condition around `span`, where `span` alone is too short to identify the edit. */
  context?: Span;
}

/** `value` is the constant that allows more: true, or false under a negation. */
function* weakenCondition(
  condition: Condition,
  value: boolean,
  scope: string,
  rules: ParsedRules,
): Generator<Edit> {
  yield { span: condition, replacement: String(value), scope };
  yield* weakenSubconditions(condition, value, scope, rules);
}

function* weakenSubconditions(
  condition: Condition,
  value: boolean,
  scope: string,
  rules: ParsedRules,
): Generator<Edit> {
  const { operator, operands } = condition;
  if (operator === null) {
    yield* weakenLeaf(condition, value, scope, rules);
  } else if (operator === '!') {
    yield* weakenSubconditions(operands[0], !value, scope, rules);
  } else {
    // Replacing `a` in `a || b` with true would duplicate the mutant of the whole condition.
    const shortCircuits = operator === (value ? '||' : '&&');
    const weakenOperand = shortCircuits ? weakenSubconditions : weakenCondition;
    for (const operand of operands) yield* weakenOperand(operand, value, scope, rules);
  }
}

function* weakenLeaf(
  leaf: Condition,
  value: boolean,
  scope: string,
  rules: ParsedRules,
): Generator<Edit> {
  const functionName = /^(\w+)\([^]*\)$/.exec(leaf.text)?.[1];
  const functionBody = rules.functions.get(functionName);
  if (functionBody) yield* weakenCondition(functionBody, value, functionName, rules);
  // Under a negation, the edits below would allow less.
  if (!value) return;

  // A field compared with itself accepts any value.
  for (const entry of parseMapEquality(leaf)) {
    yield { span: entry.value, replacement: entry.field, scope };
  }
  // Every maximum in the rules is positive, and no minimum is.
  for (const span of findBounds(leaf)) {
    const bound = Number(span.text);
    yield { span, replacement: String(bound > 0 ? bound + 1 : bound - 1), scope, context: leaf };
  }
}

/** Yields each edit that makes a statement allow more, including in the functions it calls. */
export function* weakenStatement(
  { matchPath, methods, condition }: AllowStatement,
  rules: ParsedRules,
): Generator<Edit> {
  const scope = `${matchPath} allow ${methods.text}`;
  if (methods.text === 'get') yield { span: methods, replacement: 'get, list', scope };
  yield* weakenCondition(condition, true, scope, rules);
}
