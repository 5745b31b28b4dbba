import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import type { CurrentUser } from '@gareichi/core/api/userSchemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from './useApiQuery';

/** The signed-in member's profile. For a guest, `data` stays `undefined`. */
export function useMe(): UseQueryResult<CurrentUser> {
  return useApiQuery(profileRoutes.getMe);
}
