import { sellRoutes, type PriceGuide } from '@gareichi/core/api/sellRoutes';
import { addMilliseconds, DAY_MS } from '@gareichi/core/calendar/durations';
import type { CategoryId } from '@gareichi/core/listings/listingOptions';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createListing } from '../../support/listings';
import { createMember } from '../../support/members';
import { createTrade } from '../../support/orders';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const [buyer, seller] = await Promise.all([createMember(server), createMember(server)]);

interface Item {
  categoryId: CategoryId;
  bikeModel?: string;
}

async function completeSales(item: Item, prices: number[]): Promise<void> {
  for (const price of prices) {
    await createTrade(server, 'completed', { buyer, seller, listing: { ...item, price } });
  }
}

async function getPriceGuide(query: Item): Promise<PriceGuide | null> {
  return (await seller.call(sellRoutes.getPriceGuide, { query })).guide;
}

describe('GET /price-guide', () => {
  test('summarises the sales for the same model and category', async () => {
    const item: Item = { categoryId: 'exhaust', bikeModel: 'SR400' };
    await completeSales(item, [30_000, 10_000, 14_000, 12_000]);
    await completeSales({ ...item, bikeModel: 'Z900RS' }, [90_000]);

    expect(await getPriceGuide(item)).toEqual({
      basis: 'model',
      saleCount: 4,
      minPrice: 10_000,
      medianPrice: 13_000,
      maxPrice: 30_000,
    });
  });

  test('falls back to the category when the model has too few sales', async () => {
    await completeSales({ categoryId: 'brakes' }, [1000, 2000, 6000]);
    expect(await getPriceGuide({ categoryId: 'brakes', bikeModel: 'SR400' })).toMatchObject({
      basis: 'category',
      medianPrice: 2000,
    });
  });

  test('gives no guide until three sales are completed', async () => {
    await completeSales({ categoryId: 'tools' }, [1000, 2000]);
    await createTrade(server, 'shipped', { buyer, seller, listing: { categoryId: 'tools' } });
    expect(await getPriceGuide({ categoryId: 'tools' })).toBeNull();
  });

  test('leaves out sales older than a year', async () => {
    await completeSales({ categoryId: 'engine' }, [1000, 2000, 3000]);
    server.clock.moveTo(addMilliseconds(new Date(), 366 * DAY_MS));
    onTestFinished(() => server.clock.moveTo(null));
    expect(await getPriceGuide({ categoryId: 'engine' })).toBeNull();
  });
});

describe('GET /me/last-shipping', () => {
  test('returns the choices of the newest listing', async () => {
    const shipping = {
      shippingPayer: 'buyer',
      shippingMethod: 'seino',
      shipFrom: '熊本県',
      daysToShip: '4-7',
    } as const;
    await createListing(seller);
    await createListing(seller, shipping);
    expect(await seller.call(sellRoutes.getLastShipping)).toEqual({ shipping });
  });

  test('returns null for a member who has listed nothing', async () => {
    expect(await buyer.call(sellRoutes.getLastShipping)).toEqual({ shipping: null });
  });
});
