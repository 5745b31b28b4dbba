import { getNextJapanMidnight } from '@gareichi/core/calendar/japanTime';
import { getDelayUntilServerMidnight } from '@gareichi/core/payouts/payoutWindow';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Returns `serverTime` until the next midnight in Japan, then that midnight, and refetches. */
export function useServerNow(serverTime: string, { dataUpdatedAt, refetch }: UseQueryResult): Date {
  const [expiredServerTime, setExpiredServerTime] = useState<string>();

  useEffect(() => {
    const delayMs = getDelayUntilServerMidnight(new Date(serverTime), Date.now() - dataUpdatedAt);
    const timer = setTimeout(() => {
      setExpiredServerTime(serverTime);
      void refetch();
    }, delayMs);
    return () => clearTimeout(timer);
  }, [serverTime, dataUpdatedAt, refetch]);

  const repliedAt = new Date(serverTime);
  return serverTime === expiredServerTime ? getNextJapanMidnight(repliedAt) : repliedAt;
}
