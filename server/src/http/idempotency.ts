import { createHash, randomUUID } from 'node:crypto';
import { RequestError } from '@gareichi/core/errors/requestError';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { getOnlyRow } from '../database/rows';
import { idempotencyKeys } from './tables';

interface IdempotentRequest {
  userId: string;
  /** The kind of resource that the request creates. */
  scope: string;
  key: string | undefined;
  body: unknown;
}

/**
 * Returns the id for the resource that this request creates or, if `isReplay`, already created.
 * A concurrent request with the same key waits for `tx` to end, and a rollback frees the key.
 */
export async function claimIdempotencyKey(
  tx: Transaction,
  { userId, scope, key, body }: IdempotentRequest,
): Promise<{ resourceId: string; isReplay: boolean }> {
  const resourceId = randomUUID();
  if (key === undefined) {
    return { resourceId, isReplay: false };
  }

  const requestHash = createHash('sha256').update(JSON.stringify(body)).digest('hex');
  const { rowCount } = await tx
    .insert(idempotencyKeys)
    .values({ userId, scope, key, requestHash, resourceId })
    .onConflictDoNothing();
  if (rowCount === 1) {
    return { resourceId, isReplay: false };
  }

  const firstRequest = getOnlyRow(
    await tx
      .select()
      .from(idempotencyKeys)
      .where(
        and(
          eq(idempotencyKeys.userId, userId),
          eq(idempotencyKeys.scope, scope),
          eq(idempotencyKeys.key, key),
        ),
      ),
  );
  if (firstRequest.requestHash !== requestHash) {
    throw new RequestError('idempotency_key_reused', {
      details: { resourceId: firstRequest.resourceId },
    });
  }
  return { resourceId: firstRequest.resourceId, isReplay: true };
}

/** Frees the key that created `resourceId`, so that repeating the request creates a new resource. */
export async function releaseIdempotencyKey(
  tx: Transaction,
  userId: string,
  resourceId: string,
): Promise<void> {
  await tx
    .delete(idempotencyKeys)
    .where(and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.resourceId, resourceId)));
}
