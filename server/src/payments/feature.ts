import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { RequestError } from '@gareichi/core/errors/requestError';
import { PAYMENT_RETURN_PATH } from '@gareichi/core/orders/orderRules';
import type { Feature } from '../feature';
import { implementRoute } from '../http/implementRoute';
import { limitBodySize } from '../http/mountRoute';
import { getRequestLanguage, readJsonBody } from '../http/requestParsing';
import { refundHandlers } from './refundHandlers';
import { processDueRefundsTask, processRefundJob } from './refunds';
import { callProcessor, cancelStaleAttemptsTask, handlePaymentEvent } from './syncPayment';

export const PAYMENT_WEBHOOK_PATH = '/payments/webhook';

const RETURN_PAGE_TEXT = {
  ja: 'ガレイチのアプリに戻って、お支払いの結果をご確認ください。',
  en: 'Return to the Gareichi app to see the result of your payment.',
};

export const paymentsFeature: Feature = {
  routes: [
    implementRoute(
      orderRoutes.getPaymentCaps,
      (_request, context) => context.paymentProcessor.cashCaps,
    ),
    ...refundHandlers,
  ],
  jobs: [processRefundJob],
  scheduledTasks: [cancelStaleAttemptsTask, processDueRefundsTask],

  mountHandlers(app, context) {
    // The app closes its browser at this URL, so the text shows only in another browser.
    app.get(PAYMENT_RETURN_PATH, c => c.text(RETURN_PAGE_TEXT[getRequestLanguage(c)]));

    // Any status but 2xx makes the processor deliver the event again.
    app.post(PAYMENT_WEBHOOK_PATH, limitBodySize(), async c => {
      const rawBody = Buffer.from(await c.req.arrayBuffer());
      if (!context.paymentProcessor.isWebhookAuthentic(rawBody, c.req.raw.headers)) {
        throw new RequestError('invalid_signature');
      }
      const event = context.paymentProcessor.parseWebhook(await readJsonBody(c));
      if (event) {
        await callProcessor(context, () => handlePaymentEvent(context, event));
      }
      return c.json({});
    });
  },
};
