import { calculateSaleProceeds, SALES_FEE_PERCENT } from '@gareichi/core/money/fees';
import { formatYen } from '@gareichi/core/money/formatYen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '../../components/common/ValueRow';
import { Column } from '../../components/layout/Stack';

const NO_AMOUNT = '—';

/** The fee and the seller's proceeds. `price` is `undefined` until the typed one is valid. */
export function ProceedsRows({ price }: { price: number | undefined }): ReactElement {
  const { t } = useTranslation('sell');
  const proceeds = price === undefined ? null : calculateSaleProceeds(price);
  return (
    <Column gap="xs">
      <ValueRow
        label={t('proceeds.fee', { percent: SALES_FEE_PERCENT })}
        value={proceeds ? formatYen(proceeds.salesFee) : NO_AMOUNT}
      />
      <ValueRow
        variant="total"
        label={t('proceeds.net')}
        value={proceeds ? formatYen(proceeds.sellerNet) : NO_AMOUNT}
      />
    </Column>
  );
}
