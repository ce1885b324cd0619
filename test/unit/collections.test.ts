import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../../dev/stack/paths';
import { collectionsOf } from '../../functions/src/helpers/collections';

const readText = path => readFileSync(join(ROOT, path), 'utf8');

function listCollectionNames() {
  const paths = [];
  const recordingDb = { collection: path => ({ index: paths.push(path), doc() {} }) };
  for (const entry of Object.values(collectionsOf(recordingDb)))
    if (typeof entry === 'function') entry('id');
  const namesInRules = [
    ...readText('firestore.rules').matchAll(/match \/(?!databases)(\w+)\//g),
  ].map(([, name]) => name);
  return [...new Set([...paths.map(path => path.split('/').at(-1)), ...namesInRules])];
}

const rulesTests = readdirSync(join(ROOT, 'test/rules'))
  .filter(file => file.endsWith('.test.ts'))
  .map(file => readText(`test/rules/${file}`))
  .join();

describe.each(listCollectionNames())('the collection %s', name => {
  test('has a rules test', () => {
    expect(new RegExp(`['/]${name}['/]`).test(rulesTests)).toBe(true);
  });

  test('has a decision on account deletion in docs/security.md', () => {
    const rows = readText('docs/security.md')
      .split('\n')
      .map(line => line.split('|'));
    const row = rows.find(cells => cells[1]?.includes(`${name}\``));
    expect(row?.[4].trim()).toBeTruthy();
  });
});
