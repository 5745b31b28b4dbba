import { randomUUID } from 'node:crypto';
import { blockRoutes } from '@gareichi/core/api/blockRoutes';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { Order } from '@gareichi/core/api/orderSchemas';
import { MINUTE_MS } from '@gareichi/core/calendar/durations';
import type { PaymentChoice } from '@gareichi/core/orders/orderInput';
import type { PayAt } from '@gareichi/core/orders/paymentOptions';
import { cancelUnpaidPurchases } from '@gareichi/server/orders/memberOrders';
import { reserveListing } from '@gareichi/server/orders/reserveListing';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import type { Payment } from '../../../dev/komoju/resources';
import { createAddress } from '../../support/addresses';
import { createListing } from '../../support/listings';
import { createMember, type Member, updateUserRow } from '../../support/members';
import {
  advanceClock,
  getListingStatus,
  getOutcomeCode,
  readProcessorPayments,
} from '../../support/orderChecks';
import { createTrade, getOrder } from '../../support/orders';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const seller = await createMember(server);
let buyer: Member;
let addressId: string;

beforeEach(async () => {
  buyer = await createMember(server);
  addressId = (await createAddress(buyer)).id;
});
afterEach(() => server.komoju.resetSwitches());

interface PurchaseOverrides {
  addressId?: string;
  expectedPrice?: number;
  payAt?: PayAt;
  payer?: Extract<PaymentChoice, { paymentMethod: 'konbini' }>['payer'];
}

function buyWithCash(
  listing: { id: string },
  overrides: PurchaseOverrides = {},
  idempotencyKey?: string,
): Promise<Order> {
  return buyer.call(orderRoutes.createOrder, {
    body: {
      listingId: listing.id,
      addressId,
      paymentMethod: 'konbini',
      payAt: 'lawson',
      ...overrides,
    },
    idempotencyKey,
  });
}

describe('a purchase', () => {
  test('at a store adds 108 yen and returns a code', async () => {
    const order = await buyWithCash(await createListing(seller, { price: 5000 }));

    expect(order).toMatchObject({
      status: 'awaiting_payment',
      paymentFee: 108,
      total: 5108,
      salesFee: 500,
      sellerNet: 4500,
      paymentUrl: null,
    });
    expect(order.paymentCode).toMatch(/^\d+$/);
  });

  test('by card has no fee and returns a payment page', async () => {
    const { order } = await createTrade(server, 'awaiting_payment', { buyer, seller });

    expect(order).toMatchObject({ total: 12_000, paymentCode: null });
    expect(await (await fetch(String(order.paymentUrl))).text()).toContain('¥12,000');
  });

  test('is payable until the end of the third day in Japan', async () => {
    await server.moveClock('2031-03-01T00:30:00+09:00');

    const order = await buyWithCash(await createListing(seller));

    expect(order.payDeadline).toBe(new Date('2031-03-04T23:59:59+09:00').toISOString());
  });

  test('reserves the listing', async () => {
    const listing = await createListing(seller);
    await buyWithCash(listing);

    expect(await getListingStatus({ seller, listing })).toBe('reserved');
  });

  test('at an ATM sends typed kana as katakana', async () => {
    const payer = { familyNameKana: 'やまだ', givenNameKana: 'ｼﾞﾛｳ ' };

    const order = await buyWithCash(await createListing(seller), { payAt: 'atm', payer });

    expect(await readProcessorPayments(server, order)).toMatchObject([
      {
        payment_details: {
          family_name_kana: 'ヤマダ',
          given_name_kana: 'ジロウ',
          bank_id: order.institutionCode,
        },
      },
    ]);
  });

  test('repeated at once with one key makes one order and one payment', async () => {
    const listing = await createListing(seller);

    const [first, second] = await Promise.all([
      buyWithCash(listing, {}, 'key'),
      buyWithCash(listing, {}, 'key'),
    ]);

    expect(second).toEqual(first);
    expect(await readProcessorPayments(server, first)).toHaveLength(1);
  });

  test('is found from its listing by its two parties alone', async () => {
    const listing = await createListing(seller);
    const order = await buyWithCash(listing);

    const results = await Promise.all(
      [buyer, seller, await createMember(server)].map(member =>
        member.call(orderRoutes.findListingOrder, { params: { id: listing.id } }),
      ),
    );

    expect(results.map(result => result.orderId)).toEqual([order.id, order.id, null]);
  });
});

describe('a purchase is refused', () => {
  test('for your own item', async () => {
    expect(await getOutcomeCode(buyWithCash(await createListing(buyer)))).toBe('own_listing');
  });

  test('for a draft', async () => {
    const listing = await createListing(seller, { status: 'draft' });

    expect(await getOutcomeCode(buyWithCash(listing))).toBe('listing_not_found');
  });

  test('at a price that the buyer did not see', async () => {
    const purchase = buyWithCash(await createListing(seller), { expectedPrice: 11_000 });

    await expect(purchase).rejects.toMatchObject({ status: 409, code: 'price_changed' });
  });

  test('while the buyer is suspended', async () => {
    await updateUserRow(server, buyer.id, { suspended: true });

    expect(await getOutcomeCode(buyWithCash(await createListing(seller)))).toBe(
      'account_suspended',
    );
  });

  test('while the seller is suspended', async () => {
    const listing = await createListing(await createMember(server));
    await updateUserRow(server, listing.sellerId, { suspended: true });

    expect(await getOutcomeCode(buyWithCash(listing))).toBe('listing_not_found');
  });

  test('when the seller has blocked the buyer', async () => {
    await seller.call(blockRoutes.blockMember, { params: { id: buyer.id } });

    expect(await getOutcomeCode(buyWithCash(await createListing(seller)))).toBe('purchase_blocked');
  });

  test("with another member's address", async () => {
    const overrides = { addressId: (await createAddress(seller)).id };

    expect(await getOutcomeCode(buyWithCash(await createListing(seller), overrides))).toBe(
      'address_not_found',
    );
  });

  test('once the price plus the fee exceeds the store cap', async () => {
    const atCap = await createListing(seller, { price: 299_891 });
    const overCap = await createListing(seller, { price: 299_892 });

    expect((await buyWithCash(atCap)).total).toBe(299_999);
    await expect(buyWithCash(overCap)).rejects.toThrow(
      'Convenience stores accept totals up to ¥299,999',
    );
  });

  test('without the payer details that the account lacks, reserving nothing', async () => {
    await updateUserRow(server, buyer.id, { email: null });
    const listing = await createListing(seller);

    await expect(buyWithCash(listing, { payAt: 'atm' })).rejects.toMatchObject({
      fields: {
        'payer.email': 'Required',
        'payer.familyNameKana': 'Required',
        'payer.givenNameKana': 'Required',
      },
    });
    expect(await getListingStatus({ seller, listing })).toBe('on_sale');
  });
});

describe('when the processor fails', () => {
  test('the listing returns to sale and no order is listed', async () => {
    const listing = await createListing(seller);
    server.komoju.outage = 'unavailable';

    expect(await getOutcomeCode(buyWithCash(listing))).toBe('payment_unavailable');

    expect(await getListingStatus({ seller, listing })).toBe('on_sale');
    expect((await buyer.call(orderRoutes.listOrders, {})).items).toEqual([]);
  });

  test('a retry with the same key succeeds after recovery', async () => {
    const listing = await createListing(seller);
    server.komoju.outage = 'unavailable';
    await getOutcomeCode(buyWithCash(listing, {}, 'key'));
    server.komoju.outage = 'none';

    expect((await buyWithCash(listing, {}, 'key')).status).toBe('awaiting_payment');
  });

  test('a code whose response was lost is issued once and then revoked', async () => {
    server.komoju.outage = 'lost_response';
    await getOutcomeCode(buyWithCash(await createListing(seller, { price: 777 })));
    server.komoju.outage = 'none';
    await server.komoju.webhooks.waitUntilIdle();

    await advanceClock(server, 0);

    const payments = await server.komoju.store.findDocuments<Payment>({ total: 777 + 108 });
    expect(payments).toMatchObject([{ status: 'cancelled' }]);
  });
});

test('a reservation left by a server that died before calling the processor ends in 2 minutes', async () => {
  const listing = await createListing(seller);
  const input = { listingId: listing.id, addressId, paymentMethod: 'card' } as const;
  await server.context.db.transaction(tx =>
    reserveListing(server.context, tx, { orderId: randomUUID(), buyerId: buyer.id, input }),
  );

  await advanceClock(server, 2 * MINUTE_MS);

  expect(await getListingStatus({ seller, listing })).toBe('on_sale');
});

test('cancelUnpaidPurchases leaves paid orders alone', async () => {
  const unpaid = await createTrade(server, 'awaiting_payment', { buyer, seller });
  const paid = await createTrade(server, 'paid', { buyer, seller });

  await server.context.db.transaction(tx => cancelUnpaidPurchases(server.context, tx, buyer.id));

  expect((await getOrder(buyer, unpaid.order)).status).toBe('cancelled');
  expect((await getOrder(buyer, paid.order)).status).toBe('paid');
});
