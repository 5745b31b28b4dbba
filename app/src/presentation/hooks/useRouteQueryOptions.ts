import type { RouteContract, RouteInput } from '@gareichi/core/api/routeContract';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useUserId } from './useUserId';

export interface ApiQueryOptions {
  enabled?: boolean;
  /** Refetches at this interval while the screen is in view and the app is in the foreground. */
  pollIntervalMs?: number;
  /** Replaces the 30 seconds for which a response counts as fresh. */
  staleTimeMs?: number;
  /** Shows the previous input's data while a new input loads. */
  keepsPreviousData?: boolean;
}

/** The input argument is optional when the route requires nothing. */
export type QueryArguments<Route extends RouteContract> =
  object extends RouteInput<Route>
    ? [input?: RouteInput<Route>, options?: ApiQueryOptions]
    : [input: RouteInput<Route>, options?: ApiQueryOptions];

interface RouteQueryOptions {
  enabled: boolean;
  subscribed: boolean;
  meta: { isPublic: boolean };
  refetchInterval: number | undefined;
  placeholderData: typeof keepPreviousData | undefined;
  staleTime?: number;
}

/** A covered screen neither polls nor refetches, and a guest never calls a member's route. */
export function useRouteQueryOptions(
  route: RouteContract,
  { enabled = true, pollIntervalMs, staleTimeMs, keepsPreviousData = false }: ApiQueryOptions = {},
): RouteQueryOptions {
  const isSignedIn = useUserId() !== null;
  const isFocused = useIsFocused();
  const isPublic = route.access === 'public' || route.access === 'guest_or_member';
  const isAllowed = isPublic || isSignedIn;

  return {
    enabled: enabled && isAllowed,
    subscribed: isFocused,
    meta: { isPublic },
    refetchInterval: pollIntervalMs,
    placeholderData: keepsPreviousData && isAllowed ? keepPreviousData : undefined,
    ...(staleTimeMs !== undefined && { staleTime: staleTimeMs }),
  };
}
