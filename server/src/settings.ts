import { existsSync } from 'node:fs';
import { z } from 'zod';
import { operatorBankSettingsSchema } from './proceeds/operatorBank';
import { SettingsError } from './settingsError';

const httpUrlSchema = z
  .url({ protocol: /^https?$/, abort: true })
  // fetch rejects such a URL with an error that quotes it, which would put the password in the log.
  .refine(url => !new URL(url).username && !new URL(url).password, 'must not contain credentials');

export const DEFAULT_CASH_PAYMENT_CAPS = { store: 299_999, atm: 999_999 };

export const settingsSchema = z.object({
  DATABASE_URL: z.string(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: httpUrlSchema.transform(url => new URL(url).origin),
  TOKEN_SECRET: z.string().min(32),
  TERMS_URL: httpUrlSchema,
  PRIVACY_URL: httpUrlSchema,
  MEDIA_DIRECTORY: z.string(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),

  ...operatorBankSettingsSchema.shape,

  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  SMS_GATEWAY_URL: httpUrlSchema.optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),

  KOMOJU_API_URL: httpUrlSchema.default('https://komoju.com/api/v1'),
  KOMOJU_SECRET_KEY: z.string(),
  KOMOJU_WEBHOOK_SECRET: z.string(),
  STORE_PAYMENT_CAP: z.coerce.number().int().positive().default(DEFAULT_CASH_PAYMENT_CAPS.store),
  ATM_PAYMENT_CAP: z.coerce.number().int().positive().default(DEFAULT_CASH_PAYMENT_CAPS.atm),
});
export type Settings = z.output<typeof settingsSchema>;

/** Returns the process's environment, completed by `.env` in the working directory if it exists. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  return process.env;
}

/** Parses `environment` with `schema`. An empty variable counts as unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'not set' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${issue.path.join('.')} (${issue.message})`);
    throw new SettingsError(`Missing or invalid settings: ${problems.join(', ')}`);
  }
  return result.data;
}
