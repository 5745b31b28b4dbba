import type { Feature } from '../feature';
import { messageHandlers } from './messageHandlers';
import { orderHandlers } from './orderHandlers';
import { autoCompleteOrdersTask, expireUnpaidOrdersTask } from './orderTimers';
import { purchaseHandlers } from './purchaseHandlers';
import { listRatingsHandler } from './ratings';
import { staffOrderHandlers } from './staffOrderHandlers';

export const ordersFeature: Feature = {
  routes: [
    ...purchaseHandlers,
    ...orderHandlers,
    ...messageHandlers,
    ...staffOrderHandlers,
    listRatingsHandler,
  ],
  scheduledTasks: [expireUnpaidOrdersTask, autoCompleteOrdersTask],
};
