import type { RouteContract } from '@gareichi/core/api/routeContract';
import { ApiError } from '@gareichi/core/client/apiError';

/** Builds a breadcrumb from the path template, so that it holds no ids, queries or tokens. */
export function describeFailedCall(route: RouteContract, error: unknown): string {
  const outcome = error instanceof ApiError ? `${error.status} ${error.code}` : 'no response';
  return `${route.method} ${route.path} failed: ${outcome}`;
}
