import { z } from 'zod';
import type { TraderStatus } from '../accounts/accountFields';
import { addressInputSchema } from '../accounts/addressInput';
import { PREFECTURES } from '../geography/prefectures';
import type { LocalizedText } from '../i18n/language';
import { withMessage } from '../validation/fieldErrors';
import { createRequiredTextSchema, idSchema } from '../validation/fieldSchemas';
import { MAX_DOCUMENT_COUNT } from './documentLimits';
import { getRegistrationKind, registrationNoSchema } from './registrationNumber';

const MAX_BUSINESS_NAME_LENGTH = 100;
const MAX_REPRESENTATIVE_NAME_LENGTH = 50;
const MAX_RETURN_POLICY_LENGTH = 1000;

export const TRADER_STATUS_LABELS: Record<TraderStatus, LocalizedText> = {
  none: { ja: '未申請', en: 'Not applied' },
  pending: { ja: '審査中', en: 'Under review' },
  approved: { ja: '承認済み', en: 'Approved' },
  rejected: { ja: '却下', en: 'Rejected' },
};

/** The disclosed details that an approved trader may change without another review. */
export const traderContactInputSchema = addressInputSchema.omit({ name: true }).extend({
  representativeName: createRequiredTextSchema(MAX_REPRESENTATIVE_NAME_LENGTH),
  returnPolicy: createRequiredTextSchema(MAX_RETURN_POLICY_LENGTH),
});

export const traderApplicationInputSchema = traderContactInputSchema
  .extend({
    businessName: createRequiredTextSchema(MAX_BUSINESS_NAME_LENGTH),
    registrationNo: registrationNoSchema,
    /** The prefecture whose Public Safety Commission issued a dealer licence. */
    licensePrefecture: z.enum(PREFECTURES).nullable().default(null),
    documentIds: z.array(idSchema).refine(
      documentIds => documentIds.length >= 1 && documentIds.length <= MAX_DOCUMENT_COUNT,
      withMessage({
        ja: `書類を1～${MAX_DOCUMENT_COUNT}件添付してください`,
        en: `Attach 1 to ${MAX_DOCUMENT_COUNT} documents`,
      }),
    ),
  })
  .refine(
    ({ registrationNo, licensePrefecture }) =>
      getRegistrationKind(registrationNo) !== 'dealer_license' || licensePrefecture !== null,
    {
      path: ['licensePrefecture'],
      ...withMessage({
        ja: '古物商許可を受けた公安委員会を選んでください',
        en: 'Choose the commission that issued the licence',
      }),
    },
  );
export type TraderApplicationInput = z.output<typeof traderApplicationInputSchema>;
