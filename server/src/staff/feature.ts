import { staffRoutes } from '@gareichi/core/api/staffRoutes';
import { eq, getTableColumns } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { fetchPage } from '../database/pagination';
import type { Feature } from '../feature';
import { implementRoute } from '../http/implementRoute';
import { applicationHandlers } from './applicationHandlers';
import { countQueues } from './countQueues';
import { memberHandlers } from './memberHandlers';
import { removeListingHandler } from './removeListingHandler';
import { staffActions } from './tables';

export const staffFeature: Feature = {
  routes: [
    ...applicationHandlers,
    ...memberHandlers,
    removeListingHandler,
    implementRoute(staffRoutes.getQueueCounts, (_request, { db }) => countQueues(db)),
    implementRoute(staffRoutes.listActions, ({ query }, { db }) =>
      fetchPage(
        db
          .select({
            ...getTableColumns(staffActions),
            staff: { id: users.id, nickname: users.nickname, email: users.email },
          })
          .from(staffActions)
          .innerJoin(users, eq(users.id, staffActions.staffId)),
        {
          where: query.action && eq(staffActions.action, query.action),
          sequenceColumn: staffActions.sequence,
          page: query,
        },
      ),
    ),
  ],
};
