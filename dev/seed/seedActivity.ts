import { commentRoutes } from '@gareichi/core/api/commentRoutes';
import { likeRoutes } from '@gareichi/core/api/likeRoutes';
import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import { staffRoutes } from '@gareichi/core/api/staffRoutes';
import { createBanner } from '../../test/support/banners';
import { applyAsTrader } from '../../test/support/traders';
import { uploadPhoto } from '../server/memberClients';
import { CATALOG } from './catalog/catalog';
import { renderPartPhoto } from './illustrations/renderPartPhoto';
import type { SeedListing } from './seedListings';
import type { SeedMembers } from './seedMembers';

const LIKED_LISTING_COUNT = 12;
const COMMENTED_LISTING_COUNT = 3;

/** Approves the trader, advertises their public page, and leaves the applicant pending. */
export async function seedTraders({ trader, applicant, staff }: SeedMembers): Promise<void> {
  const { pageUrl } = await applyAsTrader(trader, { businessName: '株式会社みほんモータース' });
  await staff.call(staffRoutes.approveApplication, {
    params: { id: trader.id },
    body: { reason: '古物商許可証を確認' },
  });
  await applyAsTrader(applicant, {
    businessName: 'みほん二輪部品',
    registrationNo: '301234567891',
  });

  const illustration = CATALOG.find(entry => entry.categoryId === 'brakes')?.illustration;
  const photo =
    illustration &&
    (await uploadPhoto(staff, await renderPartPhoto({ ...illustration, viewIndex: 1 })));
  await createBanner(staff, {
    title: { ja: '点検済み中古パーツ', en: 'Inspected used parts' },
    body: { ja: 'みほんモータースの紹介', en: 'Meet Mihon Motors' },
    photoId: photo?.id,
    linkUrl: pageUrl,
    reason: '業者の紹介',
  });
}

/** Adds likes and comments to the newest listings, and a saved search. */
export async function seedInterest(
  members: SeedMembers,
  seededListings: SeedListing[],
): Promise<void> {
  const { member, applicant, restorer, tourer } = members;
  for (const [index, { listing, seller }] of seededListings.slice(-LIKED_LISTING_COUNT).entries()) {
    const likers = [applicant, restorer, tourer, member]
      .slice(0, index % 5)
      .filter(liker => liker !== seller);
    await Promise.all(
      likers.map(liker => liker.call(likeRoutes.likeListing, { params: { id: listing.id } })),
    );
  }

  for (const { listing, seller } of seededListings.slice(-COMMENTED_LISTING_COUNT)) {
    const params = { id: listing.id };
    await member.call(commentRoutes.createComment, {
      params,
      body: { body: '取付ボルトは付属しますか？' },
    });
    await seller.call(commentRoutes.createComment, {
      params,
      body: { body: 'コメントありがとうございます。写真に写っているものがすべてです。' },
    });
  }

  await member.call(searchRoutes.createSavedSearch, { body: { query: { q: 'CB400SF マフラー' } } });
}
