import type { UserNotification } from '@gareichi/core/api/notificationRoutes';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function useOpenNotificationTarget(): (notification: UserNotification) => void {
  const navigation = useAppNavigation();
  return ({ kind, target }) => {
    switch (target.type) {
      case 'order':
        return navigation.navigate('TransactionRoom', {
          orderId: target.orderId,
          tab: kind === 'message' ? 'messages' : 'status',
        });
      case 'listing':
        return navigation.navigate('ListingDetail', { listingId: target.listingId });
      case 'saved_search':
        return navigation.navigate('Tabs', {
          screen: 'Search',
          params: { savedSearchId: target.savedSearchId },
        });
      case 'proceeds':
        return navigation.navigate('Proceeds');
      case 'bank_account':
        return navigation.navigate('BankAccount');
      case 'my_page':
        return navigation.navigate('Tabs', { screen: 'MyPage' });
    }
  };
}
