import type { Order } from '@gareichi/core/api/orderSchemas';
import { formatYen } from '@gareichi/core/money/formatYen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/common/Divider';
import { ValueRow } from '../../components/common/ValueRow';

export function BuyerAmounts({
  price,
  paymentFee,
  total,
}: Pick<Order, 'price' | 'paymentFee' | 'total'>): ReactElement {
  const { t } = useTranslation('order');
  return (
    <>
      <ValueRow label={t('amounts.price')} value={formatYen(price)} />
      <ValueRow label={t('amounts.paymentFee')} value={formatYen(paymentFee)} />
      <Divider />
      <ValueRow variant="total" label={t('amounts.total')} value={formatYen(total)} />
    </>
  );
}
