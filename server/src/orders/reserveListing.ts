import { addressFieldsSchema } from '@gareichi/core/api/addressRoutes';
import { addMilliseconds, MINUTE_MS } from '@gareichi/core/calendar/durations';
import { RequestError } from '@gareichi/core/errors/requestError';
import { calculateBuyerTotal, calculateSaleProceeds } from '@gareichi/core/money/fees';
import type { OrderInput } from '@gareichi/core/orders/orderInput';
import { MAX_UNPAID_ORDER_COUNT } from '@gareichi/core/orders/orderRules';
import { getCapViolation } from '@gareichi/core/orders/paymentOptions';
import { and, eq, or, type SQL } from 'drizzle-orm';
import { isBlockedBetween } from '../accounts/blocks';
import { addresses, type UserRow, users } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { type ListingRow, listings } from '../listings/tables';
import { lockListing } from '../listings/writeListings';
import { type OrderRow, orders } from './tables';

/** How long a listing stays reserved if the server crashes before the processor answers. */
const PAYMENT_SETUP_TIMEOUT_MS = 2 * MINUTE_MS;

export function isUnpaidPurchaseOf(buyerId: string): SQL | undefined {
  return and(eq(orders.buyerId, buyerId), eq(orders.status, 'awaiting_payment'));
}

/** Serializes a purchase with suspension, account deletion and the buyer's other purchases. */
function lockParties(tx: Transaction, buyerId: string, listingId: string): Promise<UserRow[]> {
  const sellerIdQuery = tx
    .select({ id: listings.sellerId })
    .from(listings)
    .where(eq(listings.id, listingId));
  return tx
    .select()
    .from(users)
    .where(or(eq(users.id, buyerId), eq(users.id, sellerIdQuery)))
    .orderBy(users.id)
    .for('no key update');
}

async function assertPurchasable(
  tx: Transaction,
  buyerId: string,
  listing: ListingRow,
  parties: UserRow[],
): Promise<void> {
  const inactiveIds = parties.filter(user => user.suspended || user.deletedAt).map(user => user.id);
  if (inactiveIds.includes(buyerId)) {
    throw new RequestError('account_suspended');
  }
  if (listing.sellerId === buyerId) {
    throw new RequestError('own_listing');
  }
  if (listing.status === 'draft' || inactiveIds.includes(listing.sellerId)) {
    throw new RequestError('listing_not_found');
  }
  if (listing.status !== 'on_sale') {
    throw new RequestError('just_sold');
  }
  if (await isBlockedBetween(tx, buyerId, listing.sellerId)) {
    throw new RequestError('purchase_blocked');
  }
  if ((await tx.$count(orders, isUnpaidPurchaseOf(buyerId))) >= MAX_UNPAID_ORDER_COUNT) {
    throw new RequestError('too_many_unpaid_orders');
  }
}

/** Inserts the order and reserves its listing, or throws the reason why the purchase is refused. */
export async function reserveListing(
  { clock, paymentProcessor }: ServerContext,
  tx: Transaction,
  { orderId, buyerId, input }: { orderId: string; buyerId: string; input: OrderInput },
): Promise<OrderRow> {
  const parties = await lockParties(tx, buyerId, input.listingId);
  const listing = await lockListing(tx, input.listingId);
  await assertPurchasable(tx, buyerId, listing, parties);
  if (typeof input.expectedPrice === 'number' && input.expectedPrice !== listing.price) {
    throw new RequestError('price_changed', { details: { price: listing.price } });
  }

  const { paymentFee, total } = calculateBuyerTotal(listing.price, input.paymentMethod);
  const payAt = input.paymentMethod === 'konbini' ? input.payAt : null;
  const capViolation = payAt && getCapViolation(total, payAt, paymentProcessor.cashCaps);
  if (capViolation) {
    throw new RequestError('payment_cap_exceeded', { text: capViolation });
  }
  const [address] = await tx
    .select()
    .from(addresses)
    .where(and(eq(addresses.id, input.addressId), eq(addresses.userId, buyerId)));
  if (!address) {
    throw new RequestError('address_not_found');
  }

  const now = clock.now();
  await tx
    .update(listings)
    .set({ status: 'reserved', updatedAt: now })
    .where(eq(listings.id, listing.id));
  const insertedOrders = await tx
    .insert(orders)
    .values({
      id: orderId,
      listingId: listing.id,
      buyerId,
      sellerId: listing.sellerId,
      itemName: listing.name,
      coverMediaId: listing.coverMediaId,
      coverThumbhash: listing.coverThumbhash,
      shippingPayer: listing.shippingPayer,
      carrier: listing.shippingMethod,
      price: listing.price,
      paymentMethod: input.paymentMethod,
      payAt,
      paymentFee,
      ...calculateSaleProceeds(listing.price),
      status: 'awaiting_payment',
      payDeadline: addMilliseconds(now, PAYMENT_SETUP_TIMEOUT_MS),
      addressSnapshot: addressFieldsSchema.parse(address),
      createdAt: now,
    })
    .returning();
  return getOnlyRow(insertedOrders);
}
