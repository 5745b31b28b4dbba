import { blockRoutes } from '@gareichi/core/api/blockRoutes';
import { RequestError } from '@gareichi/core/errors/requestError';
import { eq } from 'drizzle-orm';
import { fetchPage, mapPage } from '../database/pagination';
import { implementRoute } from '../http/implementRoute';
import { matchBlock } from './blocks';
import { getExistingUser } from './getExistingUser';
import { blocks, users } from './tables';
import { publicUserColumns, toPublicUser } from './userMappers';

export const blockHandlers = [
  implementRoute(blockRoutes.listBlockedMembers, async ({ caller, query }, { db, config }) => {
    const page = await fetchPage(
      db
        .select({ ...publicUserColumns, sequence: blocks.sequence })
        .from(blocks)
        .innerJoin(users, eq(users.id, blocks.blockedId)),
      { where: eq(blocks.blockerId, caller.id), sequenceColumn: blocks.sequence, page: query },
    );
    return mapPage(page, user => toPublicUser(config, user));
  }),

  implementRoute(blockRoutes.blockMember, async ({ caller, params }, { db }) => {
    if (params.id === caller.id) {
      throw new RequestError('cannot_block_self');
    }
    const blockedUser = await getExistingUser(db, params.id);
    await db
      .insert(blocks)
      .values({ blockerId: caller.id, blockedId: blockedUser.id })
      .onConflictDoNothing();
    return {};
  }),

  implementRoute(blockRoutes.unblockMember, async ({ caller, params }, { db }) => {
    await db.delete(blocks).where(matchBlock(caller.id, params.id));
    return {};
  }),
];
