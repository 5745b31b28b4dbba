import { z } from 'zod';
import { TRADER_STATUSES } from '../accounts/accountFields';
import { LISTING_STATUSES } from '../listings/listingOptions';
import { traderDetailsSchema } from '../traders/disclosure';
import { MAX_DOCUMENT_BYTES } from '../traders/documentLimits';
import {
  traderApplicationInputSchema,
  traderContactInputSchema,
} from '../traders/traderApplication';
import { createTextSchema, idParamsSchema, timestampSchema } from '../validation/fieldSchemas';
import { listingSummarySchema } from './listingRoutes';
import { createPageSchema, pageQuerySchema } from './pagination';
import { defineRoute, emptyResponseSchema, fileResponseSchema } from './routeContract';
import { MAX_KEYWORDS_LENGTH } from './searchRoutes';

const traderDocumentSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  contentType: z.string(),
});
export type TraderDocument = z.output<typeof traderDocumentSchema>;

const traderDisclosureSchema = traderDetailsSchema.extend({
  /** The trader's public web page, which exists once the application is approved. */
  pageUrl: z.string(),
});

export const traderApplicationSchema = traderDisclosureSchema.extend({
  userId: z.string(),
  status: z.enum(TRADER_STATUSES),
  documents: z.array(traderDocumentSchema),
  rejectionReason: z.string().nullable(),
  submittedAt: timestampSchema,
  reviewedAt: timestampSchema.nullable(),
});
export type TraderApplication = z.output<typeof traderApplicationSchema>;

const traderListingSchema = listingSummarySchema.extend({
  partNumber: z.string().nullable(),
  updatedAt: timestampSchema,
});
export type TraderListing = z.output<typeof traderListingSchema>;

export const traderRoutes = {
  uploadDocument: defineRoute({
    method: 'POST',
    path: '/trader/documents',
    summary: 'Upload a private PDF or photo for a trader application',
    access: 'active_member',
    upload: { maxBytes: MAX_DOCUMENT_BYTES, tooLargeCode: 'document_too_large' },
    status: 201,
    response: traderDocumentSchema,
  }),
  getDocument: defineRoute({
    method: 'GET',
    path: '/trader/documents/{id}',
    summary: 'Download a document, as its owner or as staff',
    access: 'member',
    params: idParamsSchema,
    response: fileResponseSchema,
  }),
  getApplication: defineRoute({
    method: 'GET',
    path: '/trader/application',
    summary: 'Read your trader application',
    access: 'member',
    response: traderApplicationSchema,
  }),
  submitApplication: defineRoute({
    method: 'POST',
    path: '/trader/application',
    summary: 'Apply as a trader, or apply again after a rejection',
    access: 'active_member',
    body: traderApplicationInputSchema,
    status: 201,
    response: traderApplicationSchema,
  }),
  updateContact: defineRoute({
    method: 'PUT',
    path: '/trader/contact',
    summary: 'Change the representative, address, phone and return terms in your disclosure',
    access: 'trader',
    body: traderContactInputSchema,
    response: emptyResponseSchema,
  }),
  getDisclosure: defineRoute({
    method: 'GET',
    path: '/users/{id}/trader-disclosure',
    summary: "Read an approved trader's legal disclosure",
    access: 'public',
    params: idParamsSchema,
    response: traderDisclosureSchema,
  }),
  listListings: defineRoute({
    method: 'GET',
    path: '/trader/listings',
    summary: 'List your listings, newest first. `q` matches the name, bike model or part number',
    access: 'trader',
    query: pageQuerySchema.extend({
      q: createTextSchema(MAX_KEYWORDS_LENGTH).default(''),
      status: z.enum(LISTING_STATUSES).exclude(['removed']).optional(),
    }),
    response: createPageSchema(traderListingSchema),
  }),
};
