import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { staffOrderRoutes } from '@gareichi/core/api/staffOrderRoutes';
import { DAY_MS } from '@gareichi/core/calendar/durations';
import { describe, expect, test } from 'vitest';
import { createMember, type Member } from '../../support/members';
import { advanceClock, assertBooksReconciled, getOutcomeCode } from '../../support/orderChecks';
import {
  createTrade,
  getOrder,
  TRACKING_NO,
  type TradeOptions,
  type TradeStatus,
} from '../../support/orders';
import { BANK_ACCOUNT } from '../../support/proceeds';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const members = {
  buyer: await createMember(server),
  seller: await createMember(server),
  stranger: await createMember(server),
  staff: await createMember(server, { isStaff: true }),
};

const reasonBody = { reason: 'It does not fit' };
const ACTIONS = {
  read: (member, params) => member.call(orderRoutes.getOrder, { params }),
  checkPayment: (member, params) => member.call(orderRoutes.checkPayment, { params }),
  readMessages: (member, params) => member.call(orderRoutes.listMessages, { params }),
  message: (member, params) =>
    member.call(orderRoutes.sendMessage, { params, body: { body: 'Hello' } }),
  pay: (member, params) => member.call(orderRoutes.payOrder, { params }),
  ship: (member, params) =>
    member.call(orderRoutes.shipOrder, { params, body: { trackingNo: TRACKING_NO } }),
  receive: (member, params) => member.call(orderRoutes.receiveOrder, { params }),
  rate: (member, params) => member.call(orderRoutes.rateOrder, { params, body: { value: 'good' } }),
  cancel: (member, params) => member.call(orderRoutes.cancelOrder, { params }),
  dispute: (member, params) => member.call(orderRoutes.disputeOrder, { params, body: reasonBody }),
  setRefundAccount: (member, params) =>
    member.call(orderRoutes.setRefundAccount, { params, body: BANK_ACCOUNT }),
  staffRead: (member, params) => member.call(staffOrderRoutes.getOrder, { params }),
  staffResume: (member, params) =>
    member.call(staffOrderRoutes.resumeOrder, { params, body: reasonBody }),
  staffComplete: (member, params) =>
    member.call(staffOrderRoutes.completeOrder, { params, body: reasonBody }),
  staffCancel: (member, params) =>
    member.call(staffOrderRoutes.cancelOrder, { params, body: reasonBody }),
} satisfies Record<string, (member: Member, params: { id: string }) => Promise<unknown>>;

type RoleAction = `${keyof typeof members} ${keyof typeof ACTIONS}`;

const ROLE_ACTIONS = Object.entries(members).flatMap(([role, member]) =>
  Object.entries(ACTIONS).map(([action, callAction]) => ({
    name: `${role} ${action}` as RoleAction,
    run: (orderId: string) => getOutcomeCode(callAction(member, { id: orderId })),
  })),
);

const ROLE_ACTIONS_ALLOWED_IN_EVERY_STATE: RoleAction[] = [
  'buyer read',
  'buyer checkPayment',
  'buyer readMessages',
  'buyer message',
  'seller read',
  'seller checkPayment',
  'seller readMessages',
  'seller message',
  'staff staffRead',
];

interface StateCase {
  status: TradeStatus;
  paymentMethod?: TradeOptions['paymentMethod'];
  elapsedDayCount?: number;
  lastAction?: RoleAction;
  /** The actions that change the order, each with the status that it leads to. */
  expected: Partial<Record<RoleAction, string>>;
}

function getEscrowActions(status: string): StateCase['expected'] {
  return { 'buyer dispute': status, 'seller dispute': status, 'staff staffCancel': 'cancelled' };
}

function getDisputeActions(status: string): StateCase['expected'] {
  return {
    'staff staffResume': status,
    'staff staffComplete': 'completed',
    'staff staffCancel': 'cancelled',
  };
}

const STATE_CASES: Record<string, StateCase> = {
  'awaiting a card': {
    status: 'awaiting_payment',
    expected: { 'buyer pay': 'awaiting_payment', 'staff staffCancel': 'cancelled' },
  },
  'awaiting cash': {
    status: 'awaiting_payment',
    paymentMethod: 'konbini',
    expected: { 'staff staffCancel': 'cancelled' },
  },
  expired: { status: 'awaiting_payment', elapsedDayCount: 4, expected: {} },
  paid: { status: 'paid', expected: { ...getEscrowActions('paid'), 'seller ship': 'shipped' } },
  'unshipped after 7 days': {
    status: 'paid',
    elapsedDayCount: 7,
    expected: {
      ...getEscrowActions('paid'),
      'seller ship': 'shipped',
      'buyer cancel': 'cancelled',
    },
  },
  shipped: {
    status: 'shipped',
    expected: { ...getEscrowActions('shipped'), 'buyer receive': 'received' },
  },
  received: {
    status: 'received',
    expected: { ...getEscrowActions('received'), 'buyer rate': 'completed' },
  },
  'rated by the buyer': { status: 'completed', expected: { 'seller rate': 'completed' } },
  'rated by both': { status: 'completed', lastAction: 'seller rate', expected: {} },
  'completed automatically': {
    status: 'shipped',
    elapsedDayCount: 9,
    expected: { 'buyer rate': 'completed', 'seller rate': 'completed' },
  },
  'cancelled after a card payment': {
    status: 'paid',
    lastAction: 'staff staffCancel',
    expected: {},
  },
  'cancelled after a cash payment': {
    status: 'paid',
    paymentMethod: 'konbini',
    lastAction: 'staff staffCancel',
    expected: { 'buyer setRefundAccount': 'cancelled' },
  },
  'disputed while unshipped': {
    status: 'paid',
    elapsedDayCount: 7,
    lastAction: 'buyer dispute',
    expected: getDisputeActions('paid'),
  },
  'disputed while shipped': {
    status: 'shipped',
    lastAction: 'seller dispute',
    expected: getDisputeActions('shipped'),
  },
  'disputed while received': {
    status: 'received',
    lastAction: 'buyer dispute',
    expected: getDisputeActions('received'),
  },
};

async function createOrderInState({
  status,
  paymentMethod,
  elapsedDayCount,
  lastAction,
}: StateCase): Promise<string> {
  const { buyer, seller } = members;
  const { order } = await createTrade(server, status, { buyer, seller, paymentMethod });
  if (elapsedDayCount) {
    await advanceClock(server, elapsedDayCount * DAY_MS);
  }
  if (lastAction) {
    await ROLE_ACTIONS.find(roleAction => roleAction.name === lastAction)?.run(order.id);
    await server.context.jobQueue.drainJobs();
  }
  return order.id;
}

describe.each(Object.entries(STATE_CASES))('an order that is %s', (_name, stateCase) => {
  test('accepts the expected actions', async () => {
    const statuses: StateCase['expected'] = {};
    for (const roleAction of ROLE_ACTIONS.filter(({ name }) => name in stateCase.expected)) {
      const id = await createOrderInState(stateCase);
      const code = await roleAction.run(id);
      statuses[roleAction.name] =
        code === 'ok' ? (await getOrder(members.buyer, { id })).status : code;
    }

    expect(statuses).toEqual(stateCase.expected);
    await assertBooksReconciled(server);
  });

  test('refuses every other action by any role and stays unchanged', async () => {
    const id = await createOrderInState(stateCase);
    const orderBefore = await ACTIONS.staffRead(members.staff, { id });

    for (const roleAction of ROLE_ACTIONS.filter(({ name }) => !(name in stateCase.expected))) {
      const expectedCode = ROLE_ACTIONS_ALLOWED_IN_EVERY_STATE.includes(roleAction.name)
        ? /^ok$/
        : /^(forbidden|order_\w+|refund_account_not_needed)$/;
      expect(await roleAction.run(id), roleAction.name).toMatch(expectedCode);
    }

    expect(await ACTIONS.staffRead(members.staff, { id })).toEqual(orderBefore);
  });
});
