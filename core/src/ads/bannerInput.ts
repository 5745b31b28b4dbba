import { z } from 'zod';
import { staffReasonSchema } from '../staff/staffActionTypes';
import { withMessage } from '../validation/fieldErrors';
import { createRequiredTextSchema, createTextSchema, idSchema } from '../validation/fieldSchemas';

export const MAX_BANNER_TITLE_LENGTH = 40;
export const MAX_BANNER_BODY_LENGTH = 80;
const MAX_LINK_LENGTH = 2000;

const webUrlSchema = z.url({ protocol: /^https?$/ });
const titleSchema = createRequiredTextSchema(MAX_BANNER_TITLE_LENGTH);
const bodySchema = createTextSchema(MAX_BANNER_BODY_LENGTH);

/** What staff send to add or replace a banner. */
export const bannerInputSchema = z.object({
  title: z.object({ ja: titleSchema, en: titleSchema }),
  body: z.object({ ja: bodySchema, en: bodySchema }).default({ ja: '', en: '' }),
  photoId: idSchema.nullable().default(null),
  linkUrl: createRequiredTextSchema(MAX_LINK_LENGTH).refine(
    text => webUrlSchema.safeParse(text).success,
    withMessage({
      ja: 'http:// または https:// で始まるURLを入力してください',
      en: 'Enter a link that starts with http:// or https://',
    }),
  ),
  isActive: z.boolean().default(true),
  reason: staffReasonSchema,
});
