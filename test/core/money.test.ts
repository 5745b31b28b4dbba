import { MAX_PRICE, MIN_PRICE } from '@gareichi/core/listings/listingRules';
import {
  calculateBuyerTotal,
  calculatePayoutNet,
  calculateSaleProceeds,
} from '@gareichi/core/money/fees';
import { formatYen } from '@gareichi/core/money/formatYen';
import { parseYenInput } from '@gareichi/core/text/numberInput';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const priceArbitrary = fc.integer({ min: MIN_PRICE, max: MAX_PRICE });

describe('fees', () => {
  test.each([
    [12_000, 1200, 10_800],
    [309, 30, 279],
    [9_999_999, 999_999, 9_000_000],
  ])('a sale of %i pays a fee of %i, rounded down', (price, salesFee, sellerNet) => {
    expect(calculateSaleProceeds(price)).toEqual({ salesFee, sellerNet });
  });

  test.each([
    ['konbini', 5108],
    ['card', 5000],
  ] as const)('paying 5,000 by %s costs %i', (paymentMethod, total) => {
    expect(calculateBuyerTotal(5000, paymentMethod).total).toBe(total);
  });

  test('a payout of 10,800 transfers 10,584', () => {
    expect(calculatePayoutNet(10_800)).toEqual({ fee: 216, net: 10_584 });
  });
});

describe('parseYenInput', () => {
  test.each([
    '12000',
    '12,000',
    '１２，０００円',
    '¥12,000',
    '￥１２０００',
    '\\12,000',
    ' 12 000 ',
  ])('reads %j as 12,000', text => {
    expect(parseYenInput(text)).toBe(12_000);
  });

  test.each(['', '12,00', '12.000', '-500', '1e4', '9'.repeat(20)])('rejects %j', text => {
    expect(parseYenInput(text)).toBeNull();
  });

  test('reads back a formatted price', async () => {
    const prices = await fc.sample(priceArbitrary, { seed: 1, numRuns: 200 });

    expect(prices.map(price => parseYenInput(formatYen(price)))).toEqual(prices);
  });
});
