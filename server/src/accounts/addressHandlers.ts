import { MAX_ADDRESS_COUNT } from '@gareichi/core/accounts/addressInput';
import { addressRoutes } from '@gareichi/core/api/addressRoutes';
import { RequestError } from '@gareichi/core/errors/requestError';
import { and, eq, type SQL } from 'drizzle-orm';
import { fetchPage } from '../database/pagination';
import { getOnlyRow } from '../database/rows';
import { implementRoute } from '../http/implementRoute';
import { lockActiveUser } from './lockActiveUser';
import { lookUpPostalCode } from './postalCodes';
import { addresses } from './tables';

function isOwnedAddress(userId: string, addressId: string): SQL | undefined {
  return and(eq(addresses.id, addressId), eq(addresses.userId, userId));
}

export const addressHandlers = [
  implementRoute(addressRoutes.listAddresses, ({ caller, query }, { db }) =>
    fetchPage(db.select().from(addresses), {
      where: eq(addresses.userId, caller.id),
      sequenceColumn: addresses.sequence,
      page: query,
    }),
  ),

  implementRoute(addressRoutes.createAddress, ({ caller, body }, { db }) =>
    db.transaction(async tx => {
      await lockActiveUser(tx, caller.id);
      if ((await tx.$count(addresses, eq(addresses.userId, caller.id))) >= MAX_ADDRESS_COUNT) {
        throw new RequestError('too_many_addresses');
      }
      const rows = await tx
        .insert(addresses)
        .values({ ...body, userId: caller.id })
        .returning();
      return getOnlyRow(rows);
    }),
  ),

  implementRoute(addressRoutes.updateAddress, async ({ caller, params, body }, { db }) => {
    const [address] = await db
      .update(addresses)
      .set(body)
      .where(isOwnedAddress(caller.id, params.id))
      .returning();
    if (!address) {
      throw new RequestError('not_found');
    }
    return address;
  }),

  implementRoute(addressRoutes.deleteAddress, async ({ caller, params }, { db }) => {
    const { rowCount } = await db.delete(addresses).where(isOwnedAddress(caller.id, params.id));
    if (rowCount === 0) {
      throw new RequestError('not_found');
    }
    return {};
  }),

  implementRoute(addressRoutes.lookUpPostalCode, ({ params }) =>
    lookUpPostalCode(params.postalCode),
  ),
];
