import type { addressInputSchema } from '@gareichi/core/accounts/addressInput';
import { type Address, addressRoutes } from '@gareichi/core/api/addressRoutes';
import type { ApiClient } from '@gareichi/core/client/apiClient';
import type { z } from 'zod';

export type AddressBody = z.input<typeof addressInputSchema>;

export const ADDRESS_BODY = {
  name: '山田 太郎',
  postalCode: '1040061',
  prefecture: '東京都',
  line1: '中央区銀座1-2-3',
  line2: 'ガレージハイツ101',
  phone: '09012345678',
} satisfies AddressBody;

export function createAddress(
  member: ApiClient,
  overrides: Partial<AddressBody> = {},
): Promise<Address> {
  return member.call(addressRoutes.createAddress, { body: { ...ADDRESS_BODY, ...overrides } });
}
