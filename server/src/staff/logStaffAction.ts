import type { StaffActionType } from '@gareichi/core/staff/staffActionTypes';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { staffActions } from './tables';

export interface StaffAction {
  staffId: string;
  action: StaffActionType;
  targetId: string;
  reason: string;
}

/** Records `staffAction` in the transaction that carries it out. */
export async function logStaffAction(
  { clock }: ServerContext,
  tx: Transaction,
  staffAction: StaffAction,
): Promise<void> {
  await tx.insert(staffActions).values({ ...staffAction, createdAt: clock.now() });
}
