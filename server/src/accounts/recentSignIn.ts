import { MINUTE_MS } from '@gareichi/core/calendar/durations';
import { RequestError } from '@gareichi/core/errors/requestError';
import type { Caller } from './authorization';

const RECENT_SIGN_IN_WINDOW_MS = 10 * MINUTE_MS;

/** Throws unless the caller's session signed in or reauthenticated in the last 10 minutes. */
export function assertRecentSignIn(caller: Caller): void {
  if (Date.now() - caller.authenticatedAt.getTime() > RECENT_SIGN_IN_WINDOW_MS) {
    throw new RequestError('reauthentication_required');
  }
}
