import { tokenPairSchema } from '@gareichi/core/api/authRoutes';
import type { TokenStore } from '@gareichi/core/client/tokenManager';
import { z } from 'zod';

export const storedSessionSchema = tokenPairSchema.extend({ userId: z.string() });
export type StoredSession = z.output<typeof storedSessionSchema>;

export interface SessionStore extends TokenStore {
  getSession(): StoredSession | null;
  saveSession(session: StoredSession): Promise<void>;
}
