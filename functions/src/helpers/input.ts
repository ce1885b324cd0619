import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';
import { Refusal } from '../../../domain/refusal';

export const MAX_INPUT_BYTES = 64 * 1024;
export const MAX_INPUT_DEPTH = 6;

const isDeeperThan = (depth: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some(inner => isDeeperThan(depth - 1, inner)));

export function refuseOversized(data: unknown, bytes: number, maxBytes = MAX_INPUT_BYTES): void {
  if (bytes > maxBytes || isDeeperThan(MAX_INPUT_DEPTH, data)) throw new Refusal('tooLarge');
}

/**
 * The input as Firestore would store it: without inherited fields, which yup would accept, and
 * with a replacement character for half an emoji, which UTF-8 cannot hold.
 */
const storable = (data: unknown): unknown =>
  JSON.parse(JSON.stringify(data ?? null), (_key, value) =>
    typeof value === 'string' ? Buffer.from(value).toString() : value,
  );

/** Casts nothing and allows no unknown key. */
export function validated<Schema extends AnyObjectSchema>(
  schema: Schema,
  data: unknown,
): InferType<Schema> {
  try {
    return schema.exact().validateSync(storable(data), { strict: true });
  } catch (error) {
    // yup runs an object's own tests before it checks the types of the fields that they read.
    if (!ValidationError.isError(error)) throw new Refusal('invalid');
    // Our own messages are one-word codes. Those of yup are English and quote the value.
    const isCode = /^\w+$/.test(error.message);
    throw new Refusal('invalid', {
      ...(error.path && { field: error.path }),
      ...(isCode && { problem: error.message }),
    });
  }
}
