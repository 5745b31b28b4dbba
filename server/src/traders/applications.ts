import type { traderApplicationSchema } from '@gareichi/core/api/traderRoutes';
import { RequestError } from '@gareichi/core/errors/requestError';
import type { TraderApplicationInput } from '@gareichi/core/traders/traderApplication';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import type { z } from 'zod';
import { lockActiveUser } from '../accounts/lockActiveUser';
import { users } from '../accounts/tables';
import type { ServerContext } from '../context';
import { traderDocuments, traderProfiles } from './tables';

type Application = z.input<typeof traderApplicationSchema>;
type Profile = Omit<Application, 'documents'>;

async function readProfile({ db, config }: ServerContext, userId: string): Promise<Profile> {
  const [profile] = await db
    .select({ ...getTableColumns(traderProfiles), status: users.traderStatus })
    .from(traderProfiles)
    .innerJoin(users, eq(users.id, traderProfiles.userId))
    .where(eq(traderProfiles.userId, userId));
  if (!profile) {
    throw new RequestError('not_found');
  }
  return { ...profile, pageUrl: `${config.publicUrl}/shops/${userId}` };
}

/** Stays readable during a suspension, because buyers with open orders need the contact details. */
export async function readApprovedProfile(
  context: ServerContext,
  userId: string,
): Promise<Profile> {
  const profile = await readProfile(context, userId);
  if (profile.status !== 'approved') {
    throw new RequestError('not_found');
  }
  return profile;
}

export async function readApplication(
  context: ServerContext,
  userId: string,
): Promise<Application> {
  const profile = await readProfile(context, userId);
  const documents = await context.db
    .select()
    .from(traderDocuments)
    .where(and(eq(traderDocuments.ownerId, userId), traderDocuments.isSubmitted))
    .orderBy(traderDocuments.sequence);
  return { ...profile, documents };
}

export async function submitApplication(
  { db, clock }: ServerContext,
  userId: string,
  { documentIds, ...details }: TraderApplicationInput,
): Promise<void> {
  await db.transaction(async tx => {
    const { traderStatus } = await lockActiveUser(tx, userId);
    if (traderStatus === 'pending' || traderStatus === 'approved') {
      throw new RequestError('application_already_submitted');
    }

    const ownDocuments = await tx
      .update(traderDocuments)
      .set({ isSubmitted: inArray(traderDocuments.id, documentIds) })
      .where(eq(traderDocuments.ownerId, userId))
      .returning({ id: traderDocuments.id });
    if (!documentIds.every(id => ownDocuments.some(document => document.id === id))) {
      throw new RequestError('document_not_found');
    }

    // A new row gets a new sequence, which orders a reapplication by its own date.
    await tx.delete(traderProfiles).where(eq(traderProfiles.userId, userId));
    await tx.insert(traderProfiles).values({ ...details, userId, submittedAt: clock.now() });
    await tx.update(users).set({ traderStatus: 'pending' }).where(eq(users.id, userId));
  });
}
