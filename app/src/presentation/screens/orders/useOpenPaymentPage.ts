import type { Order } from '@gareichi/core/api/orderSchemas';
import { PAYMENT_RETURN_PATH } from '@gareichi/core/orders/orderRules';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Returns a function that opens the processor's card page, if the order has one. */
export function useOpenPaymentPage(): (order: Order) => void {
  const { t } = useTranslation('order');
  const navigation = useAppNavigation();
  return ({ paymentUrl }) => {
    if (paymentUrl !== null) {
      navigation.navigate('InAppBrowser', {
        url: paymentUrl,
        title: t('cardPage'),
        returnUrl: PAYMENT_RETURN_PATH,
      });
    }
  };
}
