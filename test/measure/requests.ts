import { isDeepStrictEqual } from 'node:util';
import { understandRequest } from '../../domain/advisor/understandRequest';
import { readJsonLines } from '../support/jsonLines';
import { selectLabelledFields } from '../support/requestLabels';

const [path] = process.argv.slice(2);
if (!path) {
  console.error('Usage: npx tsx test/measure/requests.ts REQUESTS.jsonl');
  process.exit(2);
}

function listMismatches({ turns, expect: label }) {
  const expected = selectLabelledFields(label, label.intent);
  const actual = selectLabelledFields(understandRequest(turns), label.intent);
  return Object.keys(expected)
    .filter(field => !isDeepStrictEqual(actual[field], expected[field]))
    .map(
      field =>
        `${field}: expected ${JSON.stringify(expected[field])}, received ${JSON.stringify(actual[field])}`,
    );
}

function printAccuracy(name, rows) {
  const correctCount = rows.filter(row => row.mismatches.length === 0).length;
  console.log(
    `${name}: ${correctCount} of ${rows.length} (${((100 * correctCount) / rows.length).toFixed(1)}%)`,
  );
}

const results = readJsonLines(path).map(row => ({ ...row, mismatches: listMismatches(row) }));
for (const { turns, mismatches } of results) {
  if (mismatches.length > 0) console.log(`${turns.join(' → ')}\n  ${mismatches.join('\n  ')}`);
}
for (const style of new Set(results.map(row => row.style))) {
  printAccuracy(
    style,
    results.filter(row => row.style === style),
  );
}
printAccuracy('all', results);
