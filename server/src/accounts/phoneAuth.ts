import type { Language } from '@gareichi/core/i18n/language';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { createUser } from './createUser';
import { consumeCode } from './oneTimeCodes';
import type { AuthenticatedUser } from './sessions';
import { users } from './tables';

/** Resolves to the account of `phone`, which is created on the number's first sign-in. */
export async function authenticateByPhone(
  context: ServerContext,
  { phone, code }: { phone: string; code: string },
  language: Language,
): Promise<AuthenticatedUser> {
  await consumeCode(context, { purpose: 'phone_sign_in', destination: phone }, code);
  const [user] = await context.db.select().from(users).where(eq(users.phone, phone));
  return user
    ? { user, isNewUser: false }
    : { user: await createUser(context, context.db, { phone, language }), isNewUser: true };
}
