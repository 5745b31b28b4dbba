import { proceedsRoutes } from '@gareichi/core/api/proceedsRoutes';
import { getOnlyRow } from '../database/rows';
import { claimIdempotencyKey } from '../http/idempotency';
import { implementRoute } from '../http/implementRoute';
import { readPayouts } from './readPayouts';
import { listHistory, listPendingSales, readProceeds } from './readProceeds';
import { requestPayout } from './requestPayout';

export const proceedsHandlers = [
  implementRoute(proceedsRoutes.getProceeds, ({ caller }, context) =>
    readProceeds(context, caller),
  ),

  implementRoute(proceedsRoutes.listPendingSales, ({ caller, query }, context) =>
    listPendingSales(context, caller.id, query),
  ),

  implementRoute(proceedsRoutes.listHistory, ({ caller, query }, context) =>
    listHistory(context, caller.id, query),
  ),

  implementRoute(
    proceedsRoutes.requestPayout,
    async ({ caller, body, idempotencyKey }, context) => {
      const userId = caller.id;
      const payoutId = await context.db.transaction(async tx => {
        // The key is claimed before the weekday rule applies, so a repeat succeeds on Saturday too.
        const { resourceId, isReplay } = await claimIdempotencyKey(tx, {
          userId,
          scope: 'payout',
          key: idempotencyKey,
          body,
        });
        if (!isReplay) {
          await requestPayout(context, tx, { payoutId: resourceId, userId, amount: body.amount });
        }
        return resourceId;
      });
      return getOnlyRow(await readPayouts(context, [payoutId]));
    },
  ),
];
