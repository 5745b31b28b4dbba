import { emailSchema } from '@gareichi/core/accounts/accountFields';
import { z } from 'zod';
import { setStaffRole } from './accounts/staffRole';
import { connectDatabase } from './database/connection';
import { createLogger } from './logger';
import { loadEnvironment, readSettings, settingsSchema } from './settings';
import { exitOnSettingsError, SettingsError } from './settingsError';

const argumentsSchema = z.tuple([z.enum(['grant', 'revoke']), emailSchema]);

async function runStaffCommand(): Promise<void> {
  const commandArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!commandArguments.success) {
    throw new SettingsError('Usage: npm run staff -- <grant|revoke> <email>');
  }
  const [action, email] = commandArguments.data;
  const settings = readSettings(settingsSchema.pick({ DATABASE_URL: true }), loadEnvironment());

  const db = await connectDatabase(settings.DATABASE_URL, createLogger('error'));
  const isUpdated = await setStaffRole(db, email, action === 'grant');
  await db.$client.end();

  if (!isUpdated) {
    throw new SettingsError(`No member has signed up with ${email} and confirmed it.`);
  }
  process.stdout.write(`${email} is ${action === 'grant' ? 'now' : 'no longer'} staff.\n`);
}

await runStaffCommand().catch(exitOnSettingsError);
