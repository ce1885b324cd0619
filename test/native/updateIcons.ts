// Rewrites the PNG files that icons.check.ts compares with dev/web/icon.svg.
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { ICONS, renderIcon } from './support/icons';
import { resolvePath } from './support/project';

async function updateIcons() {
  for (const icon of ICONS) {
    const outputPath = resolvePath(icon.path);
    mkdirSync(dirname(outputPath), { recursive: true });
    await renderIcon(icon).toFile(outputPath);
  }
}

void updateIcons();
