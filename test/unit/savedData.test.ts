import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { stackAt } from '../../dev/stack/addresses';
import { localPath } from '../../dev/stack/paths';
import {
  exportFolder,
  hasSavedData,
  importFolder,
  markWhole,
  prepareFolder,
} from '../../dev/stack/savedData';

// No real stack can have this port, so its folder is the test's own.
const stack = stackAt(1);
const METADATA = 'firebase-export-metadata.json';
const clear = () => rmSync(localPath(stack), { recursive: true, force: true });
afterAll(clear);

test('a start finds the last run that was whole and exported, or else an empty folder', async () => {
  const histories = fc.array(fc.record({ whole: fc.boolean(), exported: fc.boolean() }), {
    maxLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(histories, async runs => {
      clear();
      for (const [index, { whole, exported }] of runs.entries()) {
        await prepareFolder(stack);
        mkdirSync(localPath(stack, 'media', String(index)), { recursive: true });
        if (whole) await markWhole(stack);
        if (exported) {
          mkdirSync(exportFolder(stack));
          writeFileSync(join(exportFolder(stack), METADATA), String(index));
        }
      }
      await prepareFolder(stack);

      const saved = runs.findLastIndex(run => run.whole && run.exported);
      expect(hasSavedData(stack)).toBe(saved >= 0);
      if (saved < 0) {
        expect(readdirSync(localPath(stack))).toEqual([]);
      } else {
        expect(readFileSync(join(importFolder(stack), METADATA), 'utf8')).toBe(String(saved));
        expect(existsSync(localPath(stack, 'media', String(saved)))).toBe(true);
      }
    }),
    { numRuns: 30 },
  );
});
