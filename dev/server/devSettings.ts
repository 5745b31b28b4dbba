import { readSettings, settingsSchema } from '@gareichi/server/settings';
import type { z } from 'zod';

const { DATABASE_URL, PUBLIC_URL } = settingsSchema.shape;

const devSettingsSchema = settingsSchema.pick({ PORT: true, HOST: true }).extend({
  DATABASE_URL: DATABASE_URL.default('postgres://postgres:postgres@localhost:5432/gareichi_dev'),
  PUBLIC_URL: PUBLIC_URL.optional(),
});

export function readDevSettings(): z.output<typeof devSettingsSchema> {
  return readSettings(devSettingsSchema, process.env);
}
