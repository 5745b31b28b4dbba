import { hasReasonCode, isRetryableError } from '@gareichi/core/client/apiError';
import pRetry from 'p-retry';
import type { DraftContext } from './draftContext';

const RETRY_COUNT = 3;

/** The request may not be sent now. This is not a failure: its task starts again when it can. */
export class RequestDeferredError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'RequestDeferredError';
  }
}

export function canSendAsOwner({ isOnline, getUserId }: DraftContext, ownerId: string): boolean {
  return isOnline() && getUserId() === ownerId;
}

export function assertCanSendAsOwner(context: DraftContext, ownerId: string): void {
  if (!canSendAsOwner(context, ownerId)) {
    throw new RequestDeferredError(`The device is offline, or user ${ownerId} is not signed in`);
  }
}

/** Whether `error` says nothing against the request's content, so that it may succeed later. */
export function isTransientError(error: unknown): boolean {
  return isRetryableError(error) || hasReasonCode(error, 'unauthenticated');
}

/** Runs `sendRequest` only as `ownerId`, and retries a transient error with exponential back-off. */
export async function sendAsOwner<Response>(
  context: DraftContext,
  ownerId: string,
  sendRequest: () => Promise<Response>,
): Promise<Response> {
  try {
    return await pRetry(
      () => {
        assertCanSendAsOwner(context, ownerId);
        return sendRequest();
      },
      {
        retries: RETRY_COUNT,
        minTimeout: context.firstRetryDelayMs,
        shouldRetry: ({ error }) => isTransientError(error),
      },
    );
  } catch (error) {
    if (isTransientError(error)) {
      assertCanSendAsOwner(context, ownerId);
    }
    throw error;
  }
}
