import type { Proceeds } from '@gareichi/core/api/proceedsRoutes';
import { getNextJapanMidnight } from '@gareichi/core/calendar/japanTime';
import { getDelayUntilServerMidnight } from '@gareichi/core/payouts/payoutWindow';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * Returns the time of the server's last reply. At the next midnight in Japan it becomes that
 * midnight and `query` is refetched. The device's clock only measures the age of the reply.
 */
export function useServerNow(query: UseQueryResult<Proceeds>): Date | undefined {
  const { dataUpdatedAt, refetch } = query;
  const serverTime = query.data?.serverTime;
  const [expiredServerTime, setExpiredServerTime] = useState<string>();

  useEffect(() => {
    if (serverTime === undefined) {
      return undefined;
    }
    const delayMs = getDelayUntilServerMidnight(new Date(serverTime), Date.now() - dataUpdatedAt);
    const timer = setTimeout(() => {
      setExpiredServerTime(serverTime);
      void refetch();
    }, delayMs);
    return () => clearTimeout(timer);
  }, [serverTime, dataUpdatedAt, refetch]);

  if (serverTime === undefined) {
    return undefined;
  }
  const repliedAt = new Date(serverTime);
  return serverTime === expiredServerTime ? getNextJapanMidnight(repliedAt) : repliedAt;
}
