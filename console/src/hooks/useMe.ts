import type { CurrentUser } from '@gareichi/core/api/userSchemas';
import { useOutletContext } from 'react-router';

/** The signed-in user, on any page that `MemberLayout` renders. */
export function useMe(): CurrentUser {
  return useOutletContext<CurrentUser>();
}
