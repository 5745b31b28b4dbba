import { staffRoutes } from '@gareichi/core/api/staffRoutes';
import {
  type TraderApplication,
  type TraderDocument,
  traderRoutes,
} from '@gareichi/core/api/traderRoutes';
import type { ApiClient } from '@gareichi/core/client/apiClient';
import type { traderApplicationInputSchema } from '@gareichi/core/traders/traderApplication';
import type { z } from 'zod';
import { createFileForm } from '../../dev/server/memberClients';
import { createMember, type Member } from './members';
import type { ServerAccess } from './testServer';

type ApplicationBody = z.input<typeof traderApplicationInputSchema>;

export const PDF_BYTES = Buffer.from('%PDF-1.4\n%%EOF\n');

export const TRADER_DETAILS = {
  businessName: '株式会社テストモータース',
  representativeName: '山田 太郎',
  registrationNo: '301234567890',
  licensePrefecture: '東京都',
  postalCode: '1040061',
  prefecture: '東京都',
  line1: '中央区銀座1-2-3',
  phone: '0312345678',
  returnPolicy: '到着後7日以内は返品できます。',
} as const;

export function uploadDocument(
  member: ApiClient,
  bytes: Uint8Array = PDF_BYTES,
  fileName = '許可証.pdf',
): Promise<TraderDocument> {
  return member.call(traderRoutes.uploadDocument, { form: createFileForm(bytes, fileName) });
}

export async function applyAsTrader(
  member: ApiClient,
  overrides: Partial<ApplicationBody> = {},
): Promise<TraderApplication> {
  const documentIds = overrides.documentIds ?? [(await uploadDocument(member)).id];
  return member.call(traderRoutes.submitApplication, {
    body: { ...TRADER_DETAILS, ...overrides, documentIds },
  });
}

/** Signs up a member, whose application a new staff member approves. */
export async function createTrader(
  server: ServerAccess,
  overrides?: Partial<ApplicationBody>,
): Promise<Member> {
  const [trader, staff] = await Promise.all([
    createMember(server),
    createMember(server, { isStaff: true }),
  ]);
  await applyAsTrader(trader, overrides);
  await staff.call(staffRoutes.approveApplication, {
    params: { id: trader.id },
    body: { reason: 'Licence checked' },
  });
  return trader;
}
