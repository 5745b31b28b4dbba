import { RequestError } from '@gareichi/core/errors/requestError';
import type { Language } from '@gareichi/core/i18n/language';
import type { ServerContext } from '../context';
import { createUser } from './createUser';
import {
  findUserByEmail,
  releaseUnconfirmedEmail,
  rethrowAsEmailTaken,
  setConfirmedEmail,
} from './emailOwnership';
import { consumeCode, requestCode } from './oneTimeCodes';
import { type EmailCredentials, hashPassword, isPasswordOf } from './passwordAuth';
import type { AuthenticatedUser } from './sessions';

/** Creates an account whose address is unconfirmed, and mails the confirmation code. */
export async function signUpUnconfirmed(
  context: ServerContext,
  { email, password }: EmailCredentials,
  language: Language,
): Promise<AuthenticatedUser> {
  const existingUser = await findUserByEmail(context.db, email);
  if (existingUser) {
    throw new RequestError(existingUser.emailVerifiedAt ? 'email_taken' : 'email_unconfirmed');
  }

  await requestCode(context, { purpose: 'email_confirmation', destination: email, language });
  const newUser = { email, passwordHash: await hashPassword(password), language };
  const user = await createUser(context, context.db, newUser).catch(rethrowAsEmailTaken);
  return { user, isNewUser: true };
}

/** Creates an account for the proven owner of `email`, even if another holds it unconfirmed. */
export async function signUpWithCode(
  context: ServerContext,
  { email, password, code }: EmailCredentials & { code: string },
  language: Language,
): Promise<AuthenticatedUser> {
  await consumeCode(context, { purpose: 'email_confirmation', destination: email }, code);

  const existingUser = await findUserByEmail(context.db, email);
  if (
    existingUser &&
    !existingUser.emailVerifiedAt &&
    (await isPasswordOf(existingUser, password))
  ) {
    // The same person is signing up again. A second account would make the first unreachable.
    return { user: await setConfirmedEmail(context, existingUser.id, email), isNewUser: false };
  }

  const passwordHash = await hashPassword(password);
  const user = await context.db
    .transaction(async tx => {
      await releaseUnconfirmedEmail(context, tx, email);
      const emailVerifiedAt = context.clock.now();
      return createUser(context, tx, { email, emailVerifiedAt, passwordHash, language });
    })
    .catch(rethrowAsEmailTaken);
  return { user, isNewUser: true };
}
