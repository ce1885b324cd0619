import { parsePrice } from '../../domain/money';
import { readJsonLines } from '../support/jsonLines';

const [path] = process.argv.slice(2);
if (!path) {
  console.error('Usage: npx tsx test/measure/amounts.ts AMOUNTS.jsonl');
  process.exit(2);
}

const amounts = readJsonLines(path);
const failures = amounts.filter(({ text, value }) => parsePrice(text) !== value);
for (const { text, value } of failures) {
  console.log(`${text}: expected ${value}, received ${parsePrice(text)}`);
}
console.log(`${amounts.length - failures.length} of ${amounts.length} amounts parsed correctly`);
process.exitCode = failures.length > 0 ? 1 : 0;
