import type { Address } from '@gareichi/core/api/addressRoutes';
import type { Listing } from '@gareichi/core/api/listingRoutes';
import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import type { CurrentUser } from '@gareichi/core/api/userSchemas';
import { isRetryableError } from '@gareichi/core/client/apiError';
import { REASONS } from '@gareichi/core/errors/reasonCodes';
import { calculateBuyerTotal } from '@gareichi/core/money/fees';
import { paymentChoiceSchema } from '@gareichi/core/orders/orderInput';
import type { CashPaymentCaps } from '@gareichi/core/orders/paymentOptions';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLanguage } from '../../hooks/useLanguage';
import { useZodForm } from '../../hooks/useZodForm';
import { BuyerAmounts } from '../orders/BuyerAmounts';
import { ItemSummary } from '../orders/ItemSummary';
import { useOpenPaymentPage } from '../orders/useOpenPaymentPage';
import { ROUTES_AFFECTED_BY_ORDERS } from '../orders/useOrder';
import { AddressChooser } from './AddressChooser';
import { ConfirmationSheet, type ReviewedPurchase } from './ConfirmationSheet';
import { PaymentFields } from './PaymentFields';

const DEFAULT_PAYMENT_VALUES = {
  paymentMethod: 'card',
  payer: { email: '', familyNameKana: '', givenNameKana: '' },
} as const;

interface PurchaseFormProps {
  listing: Listing;
  /** Newest first. */
  addresses: Address[];
  caps: CashPaymentCaps;
  buyer: CurrentUser;
}

function usePurchaseRestriction(listing: Listing, buyer: CurrentUser): string | null {
  const { t } = useTranslation('purchase');
  const language = useLanguage();
  const isOnline = useIsOnline();
  if (buyer.suspended) {
    return REASONS.account_suspended[language];
  }
  if (buyer.id === listing.sellerId) {
    return REASONS.own_listing[language];
  }
  return isOnline ? null : t('offline');
}

export function PurchaseForm({ listing, addresses, caps, buyer }: PurchaseFormProps): ReactElement {
  const { t } = useTranslation('purchase');
  const navigation = useAppNavigation();
  const openPaymentPage = useOpenPaymentPage();
  const getErrorMessage = useErrorMessage();
  const restriction = usePurchaseRestriction(listing, buyer);
  // A hidden field is unregistered, so only the fields on screen are validated and sent.
  const form = useZodForm(paymentChoiceSchema, {
    defaultValues: DEFAULT_PAYMENT_VALUES,
    shouldUnregister: true,
  });
  const paymentMethod = useWatch({ control: form.control, name: 'paymentMethod' });
  const [addressId, setAddressId] = useState<string | null>(null);
  const [purchase, setPurchase] = useState<ReviewedPurchase | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const address = addresses.find(({ id }) => id === addressId) ?? addresses[0];

  const createOrder = useApiMutation(orderRoutes.createOrder, {
    invalidates: ROUTES_AFFECTED_BY_ORDERS,
    onSuccess(order) {
      const screenName = order.paymentCode ? 'PaymentCode' : 'TransactionRoom';
      // `replace` acts on the top screen, which can be the tabs if the buyer left during the request.
      if (navigation.isFocused()) {
        navigation.replace(screenName, { orderId: order.id });
      } else {
        navigation.push(screenName, { orderId: order.id });
      }
      openPaymentPage(order);
    },
    onError: error => setIsConfirming(isRetryableError(error)),
  });
  const errorMessage = createOrder.error && getErrorMessage(createOrder.error);

  const reviewPurchase = form.handleSubmit(payment => {
    if (!address) {
      navigation.navigate('AddressForm');
      return;
    }
    createOrder.reset();
    setPurchase({ listing, address, payment });
    setIsConfirming(true);
  });

  function confirmPurchase(reviewed: ReviewedPurchase): void {
    createOrder.mutate({
      body: {
        ...reviewed.payment,
        listingId: reviewed.listing.id,
        addressId: reviewed.address.id,
        expectedPrice: reviewed.listing.price,
      },
    });
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          {restriction !== null && <Notice tone="warning" message={restriction} />}
          {restriction === null && errorMessage !== null && !isConfirming && (
            <Notice tone="danger" message={errorMessage} />
          )}
          <Button
            label={t('review')}
            disabled={restriction !== null}
            isLoading={createOrder.isPending}
            onPress={() => void reviewPurchase()}
          />
        </>
      }
    >
      <Card>
        <ItemSummary name={listing.name} item={listing} />
      </Card>
      <AddressChooser addresses={addresses} selectedAddress={address} onSelect={setAddressId} />
      <PaymentFields
        control={form.control}
        price={listing.price}
        caps={caps}
        accountEmail={buyer.email}
      />
      <Card variant="filled">
        <BuyerAmounts
          price={listing.price}
          {...calculateBuyerTotal(listing.price, paymentMethod)}
        />
      </Card>
      <Notice icon={ShieldCheck} message={t('escrow')} />
      {purchase && (
        <ConfirmationSheet
          purchase={purchase}
          isOpen={isConfirming}
          isSubmitting={createOrder.isPending}
          disabled={restriction !== null}
          errorMessage={restriction ?? errorMessage}
          onConfirm={() => confirmPurchase(purchase)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
