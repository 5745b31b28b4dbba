import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { PageQuery } from '@gareichi/core/api/pagination';
import { staffOrderRoutes } from '@gareichi/core/api/staffOrderRoutes';
import { MINUTE_MS } from '@gareichi/core/calendar/durations';
import { RequestError } from '@gareichi/core/errors/requestError';
import { requireTransition } from '@gareichi/core/orders/orderProgress';
import { eq } from 'drizzle-orm';
import { lockActiveUser } from '../accounts/lockActiveUser';
import type { Database } from '../database/connection';
import { fetchPage } from '../database/pagination';
import { getOnlyRow } from '../database/rows';
import { claimIdempotencyKey } from '../http/idempotency';
import { implementRoute } from '../http/implementRoute';
import { enforceRateLimit, type RateLimit } from '../http/rateLimit';
import { notifyOrderEvent } from './orderNotifications';
import { isMessagingClosed, readOwnOrder } from './readOrder';
import { messages } from './tables';

const MESSAGE_LIMIT: RateLimit = { name: 'order-message', maxCount: 60, windowMs: MINUTE_MS };

function listMessages(db: Database, orderId: string, page: PageQuery) {
  return fetchPage(db.select().from(messages), {
    where: eq(messages.orderId, orderId),
    sequenceColumn: messages.sequence,
    page,
  });
}

export const messageHandlers = [
  implementRoute(orderRoutes.listMessages, async ({ caller, params, query }, { db }) => {
    const { order } = await readOwnOrder(db, params.id, caller.id);
    return listMessages(db, order.id, query);
  }),

  implementRoute(staffOrderRoutes.listMessages, ({ params, query }, { db }) =>
    listMessages(db, params.id, query),
  ),

  implementRoute(
    orderRoutes.sendMessage,
    async ({ caller, params, body, idempotencyKey }, context) => {
      const { db, clock } = context;
      const ownOrder = await readOwnOrder(db, params.id, caller.id);
      const { order, role } = ownOrder;
      requireTransition(order, role, 'message', clock.now());
      if (await isMessagingClosed(db, ownOrder)) {
        throw new RequestError('messages_closed');
      }
      await enforceRateLimit(db, MESSAGE_LIMIT, caller.id);

      return db.transaction(async tx => {
        await lockActiveUser(tx, caller.id, 'key share');
        const message = { orderId: order.id, senderId: caller.id, body: body.body };
        const { resourceId, isReplay } = await claimIdempotencyKey(tx, {
          userId: caller.id,
          scope: 'message',
          key: idempotencyKey,
          body: message,
        });
        if (!isReplay) {
          await tx.insert(messages).values({ ...message, id: resourceId, createdAt: clock.now() });
          await notifyOrderEvent(context, tx, order, `${role}_messaged`);
        }
        return getOnlyRow(await tx.select().from(messages).where(eq(messages.id, resourceId)));
      });
    },
  ),
];
