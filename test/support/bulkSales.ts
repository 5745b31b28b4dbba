import { randomUUID } from 'node:crypto';
import { calculateSaleProceeds } from '@gareichi/core/money/fees';
import { insertRows } from '@gareichi/server/database/insertRows';
import { listings } from '@gareichi/server/listings/tables';
import { orders } from '@gareichi/server/orders/tables';
import { paymentAttempts } from '@gareichi/server/payments/tables';
import { balanceEntries } from '@gareichi/server/proceeds/tables';
import { createMember } from './members';
import type { ServerAccess } from './testServer';

const LISTING_FIELDS = {
  name: 'マフラー',
  description: '',
  categoryId: 'exhaust',
  condition: 'good',
  shippingPayer: 'seller',
  shipFrom: '東京都',
  daysToShip: '1-2',
  status: 'sold',
} as const;
const ORDER_FIELDS = {
  itemName: 'マフラー',
  shippingPayer: 'seller',
  paymentMethod: 'card',
  paymentFee: 0,
  status: 'completed',
} as const;
const PAYMENT_FIELDS = { method: 'card', status: 'captured' } as const;

/** Writes completed sales straight to the tables, for volumes that the API would take minutes for. */
export async function insertCompletedSales(
  server: ServerAccess,
  { sellerId, saleCount, price }: { sellerId: string; saleCount: number; price: number },
): Promise<void> {
  const { db, clock } = server.context;
  const { id: buyerId } = await createMember(server);
  const sale = {
    sellerId,
    buyerId,
    price,
    ...calculateSaleProceeds(price),
    createdAt: clock.now(),
  };
  const { createdAt, sellerNet } = sale;
  // A sale's listing and order share one id.
  const ids = Array.from({ length: saleCount }, () => randomUUID());

  await insertRows(
    db,
    listings,
    ids.map(id => ({ ...LISTING_FIELDS, id, sellerId, price, createdAt, updatedAt: createdAt })),
  );
  await insertRows(
    db,
    orders,
    ids.map(id => ({ ...ORDER_FIELDS, ...sale, id, listingId: id })),
  );
  await insertRows(
    db,
    paymentAttempts,
    ids.map(orderId => ({
      ...PAYMENT_FIELDS,
      orderId,
      amount: price,
      capturedAmount: price,
      createdAt,
    })),
  );
  await insertRows(
    db,
    balanceEntries,
    ids.map(orderId => ({
      kind: 'sale' as const,
      orderId,
      userId: sellerId,
      amount: sellerNet,
      createdAt,
    })),
  );
}
