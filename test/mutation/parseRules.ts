/** A substring of the masked rules source, with its start offset. */
export interface Span {
  start: number;
  text: string;
}

export interface Condition extends Span {
  /** Null for a leaf: a comparison, a call or a ternary. */
  operator: '||' | '&&' | '!' | null;
  operands: Condition[];
}

export interface AllowStatement {
  /** The path of the innermost enclosing `match` block. */
  matchPath: string;
  methods: Span;
  condition: Condition;
}

export interface ParsedRules {
  allowStatements: AllowStatement[];
  /** Each function's return expression, by function name. */
  functions: Map<string, Condition>;
}

const STRING_OR_COMMENT = /'(?:\\.|[^'\\])*'|"(?:\\.|[^"\\])*"|\/\/.*|\/\*[^]*?\*\//g;
const ALLOW_STATEMENT = /\ballow\s+([\w\s,]+):\s*if\b([^;]+);/dg;
const BLOCK_DELIMITER = /\bmatch\s+(\S+)\s+\{|[{}]/g;
const LIST_OR_BOUND = /\[[^\]]*\]|(?<=(?:,|[<>]=?)\s*)(-?\d+)\b/g;
const FUNCTION_DECLARATION = /\bfunction\s+(\w+)\([^)]*\)\s*\{\s*return\b([^;]+);/dg;

/** Blanks comments and the punctuation inside strings, preserving every offset. */
const maskSource = (source: string) =>
  source.replace(STRING_OR_COMMENT, token =>
    token.startsWith('/')
      ? ' '.repeat(token.length)
      : `'${token.slice(1, -1).replace(/\W/g, '_')}'`,
  );

/** Slices like `String.slice`, then trims whitespace. */
function sliceSpan(span: Span, startIndex: number, endIndex?: number): Span {
  const text = span.text.slice(startIndex, endIndex);
  return { start: span.start + startIndex + text.search(/\S|$/), text: text.trim() };
}

/** Splits `span` at each `separator` that is outside all brackets. */
function splitSpan(span: Span, separator: string): Span[] {
  const parts: Span[] = [];
  let depth = 0;
  let partStart = 0;
  for (let index = 0; index < span.text.length; index++) {
    if ('([{'.includes(span.text[index])) depth++;
    if (')]}'.includes(span.text[index])) depth--;
    if (depth === 0 && span.text.startsWith(separator, index)) {
      parts.push(sliceSpan(span, partStart, index));
      partStart = index + separator.length;
    }
  }
  return [...parts, sliceSpan(span, partStart)];
}

function parseCondition(span: Span): Condition {
  const leaf = { ...span, operator: null, operands: [] };
  if (splitSpan(span, '?').length > 1) return leaf;
  for (const operator of ['||', '&&'] as const) {
    const parts = splitSpan(span, operator);
    if (parts.length > 1) return { ...span, operator, operands: parts.map(parseCondition) };
  }
  if (span.text.startsWith('!')) {
    return { ...span, operator: '!', operands: [parseCondition(sliceSpan(span, 1))] };
  }
  const isParenthesized = /^\([^]*\)$/.test(span.text) && splitSpan(span, ')').length === 2;
  return isParenthesized ? parseCondition(sliceSpan(span, 1, -1)) : leaf;
}

/** Returns the two groups of each match. Throws if `pattern` misses any use of `keyword`. */
function matchStatements(source: string, keyword: string, pattern: RegExp): Span[][] {
  const matches = [...source.matchAll(pattern)];
  const expectedCount = [...source.matchAll(new RegExp(`\\b${keyword}\\s`, 'g'))].length;
  if (matches.length !== expectedCount) {
    throw new Error(
      `Parsed ${matches.length} of ${expectedCount} "${keyword}" statements with ${pattern}.`,
    );
  }
  return matches.map(({ indices }) =>
    indices.slice(1).map(([start, end]) => sliceSpan({ start: 0, text: source }, start, end)),
  );
}

function findMatchPath(source: string, offset: number): string {
  const openBlocks: (string | undefined)[] = [];
  for (const [token, path] of source.slice(0, offset).matchAll(BLOCK_DELIMITER)) {
    if (token === '}') openBlocks.pop();
    else openBlocks.push(path);
  }
  return openBlocks.findLast(path => path !== undefined);
}

export function parseRules(source: string): ParsedRules {
  const maskedSource = maskSource(source);
  const allowStatements = matchStatements(maskedSource, 'allow', ALLOW_STATEMENT).map(
    ([methods, condition]) => ({
      matchPath: findMatchPath(maskedSource, methods.start),
      methods,
      condition: parseCondition(condition),
    }),
  );
  const functions = new Map<string, Condition>();
  for (const [name, body] of matchStatements(maskedSource, 'function', FUNCTION_DECLARATION)) {
    // Calls are resolved by name, without scopes.
    if (functions.has(name.text)) throw new Error(`Duplicate function name "${name.text}".`);
    functions.set(name.text, parseCondition(body));
  }
  return { allowStatements, functions };
}

/** For `data == {'key': value}`, returns each `data.key` with its value. Otherwise returns none. */
export function parseMapEquality(condition: Span): { field: string; value: Span }[] {
  const [left, right] = splitSpan(condition, '==');
  if (!right?.text.startsWith('{')) return [];
  const entries = splitSpan(sliceSpan(right, 1, -1), ',').filter(entry => entry.text !== '');
  return entries.map(entry => {
    const [key] = splitSpan(entry, ':');
    return {
      field: `${left.text}.${key.text.slice(1, -1)}`,
      value: sliceSpan(entry, entry.text.indexOf(':') + 1),
    };
  });
}

/** Returns the integer literals that are call arguments or operands of `<`, `<=`, `>` or `>=`. */
export function findBounds(condition: Span): Span[] {
  return [...condition.text.matchAll(LIST_OR_BOUND)]
    .filter(([, bound]) => bound !== undefined)
    .map(match => ({ start: condition.start + match.index, text: match[0] }));
}
