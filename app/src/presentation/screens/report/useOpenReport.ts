import type { ReportTarget } from '@gareichi/core/api/reportRoutes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';

/** Returns a function that opens the report form, after Sign-in for a guest. */
export function useOpenReport(): (target: ReportTarget) => void {
  const navigation = useAppNavigation();
  const requireSignIn = useRequireSignIn();
  return target =>
    requireSignIn(() => navigation.navigate('Report', target), { resumesAfterSignIn: true });
}
