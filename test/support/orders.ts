import { addressRoutes } from '@gareichi/core/api/addressRoutes';
import type { Listing } from '@gareichi/core/api/listingRoutes';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { Order, Refund } from '@gareichi/core/api/orderSchemas';
import type { ApiClient } from '@gareichi/core/client/apiClient';
import type { PaymentMethod } from '@gareichi/core/money/fees';
import type { DevServer } from '../../dev/server/startDevServer';
import { createAddress } from './addresses';
import { createListing, type ListingBody } from './listings';
import { createMember, type Member } from './members';
import type { TestServer } from './testServer';

export const TRACKING_NO = '1234-5678-9013';

export const TRADE_STATUSES = [
  'awaiting_payment',
  'paid',
  'shipped',
  'received',
  'completed',
] as const;
export type TradeStatus = (typeof TRADE_STATUSES)[number];

export interface Trade {
  buyer: Member;
  seller: Member;
  listing: Listing;
  /** As the buyer saw it when the trade was returned. */
  order: Order;
}

export interface TradeOptions {
  buyer?: Member;
  seller?: Member;
  listing?: Partial<ListingBody>;
  paymentMethod?: PaymentMethod;
}

/** Buys `listing`, adding an address if the buyer has none. `konbini` pays at Lawson. */
export async function createOrder(
  buyer: ApiClient,
  listing: { id: string },
  paymentMethod: PaymentMethod = 'card',
): Promise<Order> {
  const { items } = await buyer.call(addressRoutes.listAddresses, {});
  const address = items[0] ?? (await createAddress(buyer));
  const purchase = { listingId: listing.id, addressId: address.id };
  return buyer.call(orderRoutes.createOrder, {
    body:
      paymentMethod === 'card'
        ? { ...purchase, paymentMethod }
        : { ...purchase, paymentMethod, payAt: 'lawson' },
  });
}

export function getOrder(member: ApiClient, order: { id: string }): Promise<Order> {
  return member.call(orderRoutes.getOrder, { params: { id: order.id } });
}

export async function getOrderStatus({ buyer, order }: Trade): Promise<Order['status']> {
  return (await getOrder(buyer, order)).status;
}

/** Reads the order's refunds once pending jobs have run. */
export async function getRefunds(server: TestServer, { buyer, order }: Trade): Promise<Refund[]> {
  await server.context.jobQueue.drainJobs();
  return (await getOrder(buyer, order)).refunds;
}

/** Takes `trade` along the normal path, from its current status to `status`. */
export async function advanceTrade(
  server: DevServer,
  trade: Trade,
  status: TradeStatus,
): Promise<Trade> {
  const { buyer, seller, order } = trade;
  const params = { id: order.id };
  const steps = [
    () => server.komoju.settleOrder(order.id, 'paid'),
    () =>
      seller.call(orderRoutes.shipOrder, {
        params,
        body: { trackingNo: TRACKING_NO, carrier: 'yamato' },
      }),
    () => buyer.call(orderRoutes.receiveOrder, { params }),
    () => buyer.call(orderRoutes.rateOrder, { params, body: { value: 'good' } }),
  ];
  const startIndex = TRADE_STATUSES.findIndex(candidate => candidate === order.status);
  for (const runStep of steps.slice(startIndex, TRADE_STATUSES.indexOf(status))) {
    await runStep();
  }
  return { ...trade, order: await getOrder(buyer, order) };
}

/** Lists an item (12,000 yen by default), buys it and takes the order to `status`, through the API. */
export async function createTrade(
  server: TestServer,
  status: TradeStatus,
  options: TradeOptions = {},
): Promise<Trade> {
  const seller = options.seller ?? (await createMember(server));
  const buyer = options.buyer ?? (await createMember(server));
  const listing = await createListing(seller, options.listing);
  const order = await createOrder(buyer, listing, options.paymentMethod);
  return advanceTrade(server, { buyer, seller, listing, order }, status);
}
