import { RequestError } from '@gareichi/core/errors/requestError';

/** Throws `staff_conflict_of_interest` if `staffId` is one of the members that a decision affects. */
export function assertNoConflictOfInterest(staffId: string, affectedUserIds: string[]): void {
  if (affectedUserIds.includes(staffId)) {
    throw new RequestError('staff_conflict_of_interest');
  }
}
