import { notificationRoutes, type UserNotification } from '@gareichi/core/api/notificationRoutes';
import { SECOND_MS } from '@gareichi/core/calendar/durations';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SignInPrompt } from '../../components/feedback/SignInPrompt';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useApiInfiniteQuery } from '../../hooks/useApiInfiniteQuery';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useErrorToast } from '../../hooks/useToast';
import { useUserId } from '../../hooks/useUserId';
import { NotificationRow } from './NotificationRow';
import { useOpenNotificationTarget } from './useOpenNotificationTarget';

const POLLING = { pollIntervalMs: 15 * SECOND_MS, staleTimeMs: 0 };
const READ_STATE_ROUTES = [notificationRoutes.listNotifications, notificationRoutes.getUnreadCount];

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation(['notifications', 'common']);
  const isGuest = useUserId() === null;
  const openTarget = useOpenNotificationTarget();
  const query = useApiInfiniteQuery(notificationRoutes.listNotifications, {}, POLLING);
  const unreadCount =
    useApiQuery(notificationRoutes.getUnreadCount, {}, POLLING).data?.unreadCount ?? 0;
  const markRead = useApiMutation(notificationRoutes.markRead, { invalidates: READ_STATE_ROUTES });
  const markAllRead = useApiMutation(notificationRoutes.markAllRead, {
    invalidates: READ_STATE_ROUTES,
    onError: useErrorToast(),
  });

  function openNotification(notification: UserNotification): void {
    if (!notification.isRead) {
      markRead.mutate({ params: { id: notification.id } });
    }
    openTarget(notification);
  }

  if (isGuest) {
    return (
      <Screen title={t('common:tabs.notifications')}>
        <SignInPrompt hint={t('signInHint')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('common:tabs.notifications')}
      body="fixed"
      headerRight={
        unreadCount > 0 && (
          <IconButton
            icon={CheckCheck}
            color="action"
            label={t('markAllRead')}
            onPress={() => markAllRead.mutate({})}
          />
        )
      }
    >
      <PagedList
        query={query}
        hasDividers
        getItemKey={notification => notification.id}
        renderItem={notification => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={<EmptyState icon={Bell} title={t('emptyTitle')} hint={t('emptyHint')} />}
      />
    </Screen>
  );
}
