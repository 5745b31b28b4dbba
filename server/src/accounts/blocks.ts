import { and, eq, or } from 'drizzle-orm';
import type { QueryRunner } from '../database/connection';
import { blocks } from './tables';

/** Whether either member has blocked the other. */
export async function isBlockedBetween(
  db: QueryRunner,
  firstUserId: string,
  secondUserId: string,
): Promise<boolean> {
  const blockCount = await db.$count(
    blocks,
    or(
      and(eq(blocks.blockerId, firstUserId), eq(blocks.blockedId, secondUserId)),
      and(eq(blocks.blockerId, secondUserId), eq(blocks.blockedId, firstUserId)),
    ),
  );
  return blockCount > 0;
}
