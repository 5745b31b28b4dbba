import { getTrackingUrl, trackingNoSchema } from '@gareichi/core/orders/tracking';
import { expect, test } from 'vitest';

test('a tracking link carries the number without separators', () => {
  expect(getTrackingUrl('yamato', '1234-5678-9013')).toMatch(/pno=123456789013$/);
});

test('an unlisted carrier has no tracking link', () => {
  expect(getTrackingUrl('other', '1234-5678-9013')).toBeNull();
});

test.each(['', ' - ', 'あとで連絡', '123&next=1', '1'.repeat(41)])(
  '%j is not a tracking number',
  text => {
    expect(trackingNoSchema.safeParse(text).success).toBe(false);
  },
);
