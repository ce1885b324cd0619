import type { Context } from '../../helpers/context';

export async function isEitherBlocked(
  { db, collections }: Context,
  userId: string,
  otherId: string,
): Promise<boolean> {
  const blocks = await db.getAll(
    collections.getBlocks(userId).doc(otherId),
    collections.getBlocks(otherId).doc(userId),
  );
  return blocks.some(block => block.exists);
}
