import type { Address } from '@gareichi/core/api/addressRoutes';
import type { Listing } from '@gareichi/core/api/listingRoutes';
import { DAYS_TO_SHIP_LABELS } from '@gareichi/core/listings/listingOptions';
import { calculateBuyerTotal } from '@gareichi/core/money/fees';
import { formatYen } from '@gareichi/core/money/formatYen';
import type { PaymentChoice } from '@gareichi/core/orders/orderInput';
import { CASH_PAYMENT_DAYS, SHIPPING_DAYS } from '@gareichi/core/orders/orderRules';
import { PAY_AT_LABELS, PAYMENT_METHOD_LABELS } from '@gareichi/core/orders/paymentOptions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ValueRow } from '../../components/common/ValueRow';
import { Notice } from '../../components/feedback/Notice';
import { Sheet } from '../../components/layout/Sheet';
import { Column } from '../../components/layout/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { AddressLines } from '../addresses/AddressLines';
import { BuyerAmounts } from '../orders/BuyerAmounts';
import { ItemSummary } from '../orders/ItemSummary';

/** What the buyer reviews. A refetch of the listing does not alter it. */
export interface ReviewedPurchase {
  listing: Listing;
  address: Address;
  payment: PaymentChoice;
}

interface ConfirmationSheetProps {
  purchase: ReviewedPurchase;
  isOpen: boolean;
  isSubmitting: boolean;
  disabled: boolean;
  errorMessage: string | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmationSheet({
  purchase: { listing, address, payment },
  isOpen,
  isSubmitting,
  disabled,
  errorMessage,
  onConfirm,
  onClose,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation('purchase');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const amounts = calculateBuyerTotal(listing.price, payment.paymentMethod);
  const isCard = payment.paymentMethod === 'card';
  const methodLabel = isCard ? PAYMENT_METHOD_LABELS.card : PAY_AT_LABELS[payment.payAt];

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('confirmation.title')}
      size="tall"
      footer={
        <>
          {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
          <Button
            label={t('confirmation.submit', { total: formatYen(amounts.total) })}
            isLoading={isSubmitting}
            disabled={disabled}
            onPress={onConfirm}
          />
        </>
      }
    >
      <ItemSummary name={listing.name} item={listing} />
      <Card variant="filled">
        <BuyerAmounts price={listing.price} {...amounts} />
      </Card>
      <Column gap="md">
        <ValueRow label={t('method.title')} value={methodLabel[language]} />
        <ValueRow
          label={t('confirmation.payBy')}
          value={
            isCard
              ? t('confirmation.cardTiming')
              : t('confirmation.konbiniTiming', { dayCount: CASH_PAYMENT_DAYS })
          }
        />
        <ValueRow
          label={t('confirmation.shipsIn')}
          value={t('confirmation.afterPayment', {
            days: DAYS_TO_SHIP_LABELS[listing.daysToShip][language],
          })}
        />
        <ValueRow
          label={t('confirmation.shippingCost')}
          value={t(`confirmation.shippingPayer.${listing.shippingPayer}`)}
        />
        <Column>
          <AppText color="muted">{t('address.title')}</AppText>
          <AddressLines address={address} />
        </Column>
      </Column>
      <AppText variant="caption" color="muted">
        {t('confirmation.terms', { dayCount: SHIPPING_DAYS })}
      </AppText>
      {listing.seller.type === 'trader' && (
        <Button
          variant="text"
          size="small"
          label={t('confirmation.traderTerms')}
          onPress={() => navigation.navigate('Seller', { userId: listing.sellerId })}
        />
      )}
    </Sheet>
  );
}
