import { bannerRoutes } from '@gareichi/core/api/bannerRoutes';
import { deleteUnusedMedia } from '@gareichi/server/media/deleteUnusedMedia';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { BANNER_BODY, createBanner } from '../../support/banners';
import { uploadTestPhotos } from '../../support/listings';
import { createClient, createMember } from '../../support/members';
import { listStaffActions } from '../../support/staffLog';
import { startSuiteServer } from '../../support/startSuiteServer';

const server = await startSuiteServer();
const staff = await createMember(server, { isStaff: true });

async function listActiveBannerIds(): Promise<string[]> {
  const { items } = await createClient(server).call(bannerRoutes.listActiveBanners);
  return items.map(banner => banner.id);
}

test('a guest gets the active banners only', async () => {
  const active = await createBanner(staff);
  const inactive = await createBanner(staff, { isActive: false });

  const bannerIds = await listActiveBannerIds();

  expect(bannerIds).toContain(active.id);
  expect(bannerIds).not.toContain(inactive.id);
});

test('a deleted banner is no longer served', async () => {
  const { id } = await createBanner(staff);

  await staff.call(bannerRoutes.deleteBanner, { params: { id }, body: { reason: 'Ended' } });

  expect(await listActiveBannerIds()).not.toContain(id);
});

test.each(['javascript:alert(1)', 'gareichi://listings/1', 'example.com', 'https:example.com'])(
  'the link %s is refused',
  async linkUrl => {
    await expect(createBanner(staff, { linkUrl })).rejects.toMatchObject({
      fields: { linkUrl: 'Enter a link that starts with http:// or https://' },
    });
  },
);

test('a member cannot add a banner', async () => {
  await expect(createBanner(await createMember(server))).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('every change is logged with its reason', async () => {
  const { id } = await createBanner(staff);
  await staff.call(bannerRoutes.updateBanner, {
    params: { id },
    body: { ...BANNER_BODY, reason: 'Typo' },
  });
  await staff.call(bannerRoutes.deleteBanner, { params: { id }, body: { reason: 'Ended' } });

  expect(await listStaffActions(server, id)).toMatchObject([
    { staffId: staff.id, action: 'create_banner', reason: BANNER_BODY.reason },
    { staffId: staff.id, action: 'update_banner', reason: 'Typo' },
    { staffId: staff.id, action: 'delete_banner', reason: 'Ended' },
  ]);
});

test('an edit keeps the photo that another staff member uploaded', async () => {
  const [photoId] = await uploadTestPhotos(staff, 1);
  const { id } = await createBanner(staff, { photoId });
  const otherStaff = await createMember(server, { isStaff: true });

  const banner = await otherStaff.call(bannerRoutes.updateBanner, {
    params: { id },
    body: { ...BANNER_BODY, photoId },
  });

  expect(banner.photo?.id).toBe(photoId);
});

test("the deletion of unused media keeps a banner's photo", async () => {
  const [photoId] = await uploadTestPhotos(staff, 1);
  await createBanner(staff, { photoId });

  await deleteUnusedMedia(server.context, sql`true`);

  expect((await fetch(`${server.url}/media/${photoId}/thumbnail.jpg`)).status).toBe(200);
});
