import { z } from 'zod';
import { addressInputSchema, postalCodeSchema } from '../accounts/addressInput';
import { PREFECTURES } from '../geography/prefectures';
import { idParamsSchema } from '../validation/fieldSchemas';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, emptyResponseSchema } from './routeContract';

/** An address without its id, as an order stores it. */
export const addressFieldsSchema = z.object({
  name: z.string(),
  postalCode: z.string(),
  prefecture: z.enum(PREFECTURES),
  line1: z.string(),
  line2: z.string().nullable(),
  phone: z.string(),
});
export type AddressFields = z.output<typeof addressFieldsSchema>;

export const addressSchema = addressFieldsSchema.extend({ id: z.string() });
export type Address = z.output<typeof addressSchema>;

export const addressRoutes = {
  listAddresses: defineRoute({
    method: 'GET',
    path: '/addresses',
    summary: 'List your addresses, newest first. The default page holds all of them',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(addressSchema),
  }),
  createAddress: defineRoute({
    method: 'POST',
    path: '/addresses',
    summary: 'Add a shipping address',
    access: 'member',
    body: addressInputSchema,
    status: 201,
    response: addressSchema,
  }),
  updateAddress: defineRoute({
    method: 'PUT',
    path: '/addresses/{id}',
    summary: 'Replace an address. Existing orders keep their copy',
    access: 'member',
    params: idParamsSchema,
    body: addressInputSchema,
    response: addressSchema,
  }),
  deleteAddress: defineRoute({
    method: 'DELETE',
    path: '/addresses/{id}',
    summary: 'Delete an address. Existing orders keep their copy',
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
  lookUpPostalCode: defineRoute({
    method: 'GET',
    path: '/postal-codes/{postalCode}',
    summary: 'Find the prefecture and the start of `line1` for a postal code',
    access: 'member',
    params: z.object({ postalCode: postalCodeSchema }),
    response: addressFieldsSchema.pick({ prefecture: true, line1: true }),
  }),
};
