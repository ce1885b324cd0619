import { randomUUID } from 'node:crypto';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { Point } from '../../../../domain/geo';
import { createOutlinePath } from '../../../../domain/water/outlinePath';
import type { WaterScreening } from '../../../../domain/water/screening';
import {
  createWaterIndex,
  type WaterIndex,
  type WaterLayer,
} from '../../../../domain/water/waterIndex';
import type { WaterChunk, WaterLayerInfo } from '../../helpers/collections';
import type { Context } from '../../helpers/context';
import { writeInBatches } from '../../helpers/writeInBatches';

/** A Firestore document holds 1 MiB. */
const CHUNK_BYTES = 900_000;

let cache: { layerId: string; index: WaterIndex } | undefined;

const getChunkRefs = (
  { collections }: Context,
  { layerId, chunkCount }: WaterLayerInfo,
): DocumentReference<WaterChunk>[] =>
  Array.from({ length: chunkCount }, (_, index) =>
    collections.waterChunks.doc(`${layerId}_${index}`),
  );

/** The old layer stays in use until every chunk of the new one is stored. */
export async function replaceWaterLayer(
  context: Context,
  layer: WaterLayer,
  origin: Pick<WaterLayerInfo, 'source' | 'sourceDate'>,
): Promise<void> {
  const bytes = Buffer.from(JSON.stringify(layer));
  const info = {
    ...origin,
    layerId: randomUUID(),
    chunkCount: Math.ceil(bytes.length / CHUNK_BYTES),
  };
  for (const [index, ref] of getChunkRefs(context, info).entries()) {
    await ref.set({ bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES) });
  }

  const currentRef = context.collections.waterLayers.doc('current');
  const previous = (await currentRef.get()).data();
  await currentRef.set(info);
  if (previous)
    await writeInBatches(context, getChunkRefs(context, previous), (batch, ref) =>
      batch.delete(ref),
    );
}

async function loadWaterIndex(context: Context, info: WaterLayerInfo): Promise<WaterIndex> {
  if (cache?.layerId !== info.layerId) {
    const chunks = await context.db.getAll(...getChunkRefs(context, info));
    const json = Buffer.concat(chunks.map(chunk => chunk.get('bytes'))).toString();
    cache = { layerId: info.layerId, index: createWaterIndex(JSON.parse(json)) };
  }
  return cache.index;
}

/** Null means "not screened": there is no exact pin, no layer, or the pin is outside the layer. */
export async function screenPin(
  context: Context,
  pin: Point | null,
): Promise<WaterScreening | null> {
  const info = pin && (await context.collections.waterLayers.doc('current').get()).data();
  if (!info) return null;
  const index = await loadWaterIndex(context, info);
  const { feature, ...result } = index.screen(pin);
  if (!feature && !index.coversPoint(pin)) return null;
  return {
    ...result,
    outlinePath: feature && createOutlinePath(feature, pin),
    source: info.source,
    sourceDate: info.sourceDate,
  };
}
