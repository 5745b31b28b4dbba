import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { deleteDocuments } from './documents';
import { importedRows, traderDocuments, traderProfiles } from './tables';

/** Erases the application, documents and import history of an account that is being deleted. */
export async function deleteTraderData(
  context: ServerContext,
  tx: Transaction,
  userId: string,
): Promise<void> {
  await tx.delete(traderProfiles).where(eq(traderProfiles.userId, userId));
  await tx.delete(importedRows).where(eq(importedRows.sellerId, userId));
  await deleteDocuments(context, tx, eq(traderDocuments.ownerId, userId));
}
