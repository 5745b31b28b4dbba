import type { bannerInputSchema } from '@gareichi/core/ads/bannerInput';
import { bannerRoutes, type StaffBanner } from '@gareichi/core/api/bannerRoutes';
import type { ApiClient } from '@gareichi/core/client/apiClient';
import type { z } from 'zod';

type BannerBody = z.input<typeof bannerInputSchema>;

export const BANNER_BODY = {
  title: { ja: '新作バックステップ', en: 'New rearsets' },
  linkUrl: 'https://example.com/rearsets',
  reason: 'Spring campaign',
} satisfies BannerBody;

export function createBanner(
  staff: ApiClient,
  overrides: Partial<BannerBody> = {},
): Promise<StaffBanner> {
  return staff.call(bannerRoutes.createBanner, { body: { ...BANNER_BODY, ...overrides } });
}
