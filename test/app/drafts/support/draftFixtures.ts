import { listingRoutes, type Listing } from '@gareichi/core/api/listingRoutes';
import { listings } from '@gareichi/server/listings/tables';
import { eq } from 'drizzle-orm';
import type { DraftFields } from '../../../../app/src/domain/drafts/draft';
import { createSolidImage } from '../../../support/listings';
import { createClient, createMember, type Member } from '../../../support/members';
import type { TestServer } from '../../../support/testServer';
import { SimulatedPhone } from './simulatedPhone';

export const JPEG = await createSolidImage().jpeg().toBuffer();

/** Valid fields whose description is `draftId`, by which `findDraftListings` finds them. */
export function createValidFields(draftId: string): Partial<DraftFields> {
  return {
    name: 'マフラー',
    categoryId: 'exhaust',
    condition: 'good',
    price: '12000',
    shipFrom: '東京都',
    description: draftId,
  };
}

export async function findDraftListings(server: TestServer, draftId: string): Promise<Listing[]> {
  const rows = await server.context.db
    .select({ id: listings.id })
    .from(listings)
    .where(eq(listings.description, draftId));
  return Promise.all(
    rows.map(params => createClient(server).call(listingRoutes.getListing, { params })),
  );
}

interface OpenedDraft {
  phone: SimulatedPhone;
  seller: Member;
}

export async function openBlankDraft(server: TestServer): Promise<OpenedDraft> {
  const seller = await createMember(server);
  const phone = new SimulatedPhone(server.url);
  await phone.signIn(seller);
  await phone.restartApp();
  await phone.service.addBlankDraft({ id: phone.draftId, ownerId: seller.id });
  return { phone, seller };
}

/** Opens a draft with valid fields and one uploaded photo. */
export async function openCompleteDraft(server: TestServer): Promise<OpenedDraft> {
  const { phone, seller } = await openBlankDraft(server);
  await phone.addPhotos([JPEG]);
  phone.editDraft({ type: 'setFields', fields: createValidFields(phone.draftId) });
  await phone.waitUntilIdle();
  return { phone, seller };
}
