import { staffActions } from '@gareichi/server/staff/tables';
import { eq } from 'drizzle-orm';
import type { TestServer } from './testServer';

/** Lists the logged staff actions on `targetId`, oldest first. */
export function listStaffActions(
  server: TestServer,
  targetId: string,
): Promise<(typeof staffActions.$inferSelect)[]> {
  return server.context.db
    .select()
    .from(staffActions)
    .where(eq(staffActions.targetId, targetId))
    .orderBy(staffActions.sequence);
}
