import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createDateField } from '../../../domain/fields';
import { indianDay } from '../../../domain/time';
import { parseWaterLayer } from '../../../domain/water/parseWaterLayer';
import type { Context } from '../helpers/context';
import { replaceWaterLayer } from '../services/water/waterLayers';
import type { CommandOptions } from './commandOptions';

const MAX_FILE_BYTES = 20_000_000;

export async function importWater(
  context: Context,
  [file]: string[],
  options: CommandOptions,
): Promise<string> {
  if (!file) throw new Error('Give the path of a GeoJSON file.');
  // npm runs a script at the project's root, and INIT_CWD is where the command was typed.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  if ((await stat(path)).size > MAX_FILE_BYTES)
    throw new Error(`${file} is larger than ${MAX_FILE_BYTES} bytes.`);

  const geoJson = await new Response(await readFile(path)).json().catch((error: Error) => {
    throw new Error(`${file} is not JSON in UTF-8: ${error.message}`);
  });
  const layer = parseWaterLayer(geoJson);
  const source = String(options.source ?? Object(geoJson).attribution ?? '').trim();
  if (!source) throw new Error(`${file} has no "attribution". Name its source with --source TEXT.`);
  const sourceDate = options.date ?? indianDay(context.ports.now());
  if (!createDateField().isValidSync(sourceDate))
    throw new Error(`--date must be YYYY-MM-DD, not "${sourceDate}".`);

  await replaceWaterLayer(context, layer, { source, sourceDate });
  return `Imported ${layer.features.length} water bodies, dated ${sourceDate}, from: ${source}`;
}
