import { and, eq, or, type SQL } from 'drizzle-orm';
import type { QueryRunner } from '../database/connection';
import { blocks } from './tables';

export function matchBlock(blockerId: string, blockedId: string): SQL | undefined {
  return and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));
}

/** Whether either member has blocked the other. */
export async function isBlockedBetween(
  db: QueryRunner,
  firstUserId: string,
  secondUserId: string,
): Promise<boolean> {
  const blockCount = await db.$count(
    blocks,
    or(matchBlock(firstUserId, secondUserId), matchBlock(secondUserId, firstUserId)),
  );
  return blockCount > 0;
}
