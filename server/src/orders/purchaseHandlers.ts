import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { MINUTE_MS } from '@gareichi/core/calendar/durations';
import type { Language } from '@gareichi/core/i18n/language';
import { type OrderInput, payerSchema } from '@gareichi/core/orders/orderInput';
import { requireTransition } from '@gareichi/core/orders/orderProgress';
import { z } from 'zod';
import type { Caller } from '../accounts/authorization';
import type { ServerConfig, ServerContext } from '../context';
import { claimIdempotencyKey } from '../http/idempotency';
import { implementRoute } from '../http/implementRoute';
import { enforceRateLimit, type RateLimit } from '../http/rateLimit';
import { parseInput } from '../http/requestParsing';
import type { PaymentChannel } from '../payments/paymentProcessor';
import { ensureOpenAttempt, getCardChannel, startPayment } from '../payments/startPayment';
import { callProcessor, cancelOpenAttempt, syncOpenAttempt } from '../payments/syncPayment';
import { readOrder, readOwnOrder } from './readOrder';
import { reserveListing } from './reserveListing';
import type { OrderRow } from './tables';
import { applySystemAction, isUnstarted, lockOrder } from './transitionOrder';

const PROCESSOR_CALL_LIMIT: RateLimit = {
  name: 'processor-call',
  maxCount: 20,
  windowMs: MINUTE_MS,
};

const storePayerSchema = z.object({ payer: payerSchema.required({ email: true }) });
const atmPayerSchema = z.object({ payer: payerSchema.required().extend({ phone: z.string() }) });

/** Completes `payer` from the account and the address. Throws `invalid_input` for what is missing. */
function getPaymentChannel(
  config: ServerConfig,
  order: OrderRow,
  { caller, body, language }: { caller: Caller; body: OrderInput; language: Language },
): PaymentChannel {
  if (body.paymentMethod === 'card') {
    return getCardChannel(config);
  }
  const input = {
    payer: { email: caller.email, phone: order.addressSnapshot?.phone, ...body.payer },
  };
  return body.payAt === 'atm'
    ? { type: 'atm', ...parseInput(atmPayerSchema, input, language).payer }
    : {
        type: 'store',
        store: body.payAt,
        email: parseInput(storePayerSchema, input, language).payer.email,
      };
}

async function abortUnstartedOrder(context: ServerContext, orderId: string): Promise<void> {
  await context.db.transaction(async tx => {
    const order = await lockOrder(tx, orderId);
    if (isUnstarted(order)) {
      await applySystemAction(context, tx, order, 'abort');
    }
  });
}

export const purchaseHandlers = [
  implementRoute(orderRoutes.createOrder, async (request, context) => {
    const { caller, body, idempotencyKey, language } = request;
    const { orderId, isReplay, payment } = await context.db.transaction(async tx => {
      const { resourceId: orderId, isReplay } = await claimIdempotencyKey(tx, {
        userId: caller.id,
        scope: 'order',
        key: idempotencyKey,
        body,
      });
      const order = isReplay
        ? await lockOrder(tx, orderId)
        : await reserveListing(context, tx, { orderId, buyerId: caller.id, input: body });
      // A replay finishes the work of a first request that is still running or has crashed.
      const needsPayment = order.status === 'awaiting_payment' && isUnstarted(order);
      const payment = needsPayment
        ? {
            channel: getPaymentChannel(context.config, order, request),
            attempt: await ensureOpenAttempt(context, tx, order),
          }
        : null;
      return { orderId, isReplay, payment };
    });

    if (payment) {
      try {
        await callProcessor(context, () =>
          startPayment(context, payment.attempt, payment.channel, language),
        );
      } catch (error) {
        if (!isReplay) {
          await abortUnstartedOrder(context, orderId);
        }
        throw error;
      }
    }
    return readOrder(context, orderId, caller);
  }),

  implementRoute(orderRoutes.payOrder, async ({ caller, params, language }, context) => {
    const { order, role } = await readOwnOrder(context.db, params.id, caller.id);
    requireTransition(order, role, 'pay', context.clock.now());
    await enforceRateLimit(context.db, PROCESSOR_CALL_LIMIT, caller.id);

    await callProcessor(context, () => cancelOpenAttempt(context, order.id));
    const attempt = await context.db.transaction(async tx => {
      // Cancelling can reveal that the earlier attempt was paid.
      const lockedOrder = await lockOrder(tx, order.id);
      return lockedOrder.status === 'awaiting_payment'
        ? ensureOpenAttempt(context, tx, lockedOrder)
        : null;
    });
    if (attempt) {
      await callProcessor(context, () =>
        startPayment(context, attempt, getCardChannel(context.config), language),
      );
    }
    return readOrder(context, order.id, caller);
  }),

  implementRoute(orderRoutes.checkPayment, async ({ caller, params }, context) => {
    const { order } = await readOwnOrder(context.db, params.id, caller.id);
    await enforceRateLimit(context.db, PROCESSOR_CALL_LIMIT, caller.id);
    await callProcessor(context, () => syncOpenAttempt(context, order.id));
    return readOrder(context, order.id, caller);
  }),
];
