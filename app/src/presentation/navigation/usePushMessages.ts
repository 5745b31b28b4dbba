import { notificationRoutes } from '@gareichi/core/api/notificationRoutes';
import { useEffect } from 'react';
import { toError } from '../../domain/toError';
import { useApiCache } from '../hooks/useApiCache';
import { useDevice } from '../hooks/useServices';
import { useUserId } from '../hooks/useUserId';

/** While a member is signed in, shows the messages of the entry point's push gateway, if it has one. */
export function usePushMessages(): void {
  const { pushGateway, crashReporter } = useDevice();
  const cache = useApiCache();
  const userId = useUserId();

  useEffect(() => {
    if (pushGateway === undefined || userId === null) {
      return;
    }
    function reportFailure(error: unknown): void {
      crashReporter.recordError(toError(error));
    }

    const permission = pushGateway.register().catch(reportFailure);
    return pushGateway.onMessage(message => {
      void cache.invalidateRoutes([
        notificationRoutes.listNotifications,
        notificationRoutes.getUnreadCount,
      ]);
      permission
        .then(isGranted => (isGranted ? pushGateway.showLocal(message) : undefined))
        .catch(reportFailure);
    });
  }, [pushGateway, crashReporter, cache, userId]);
}
