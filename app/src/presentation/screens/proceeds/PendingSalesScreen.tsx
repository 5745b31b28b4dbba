import { proceedsRoutes } from '@gareichi/core/api/proceedsRoutes';
import { formatYen } from '@gareichi/core/money/formatYen';
import { describeSale } from '@gareichi/core/payouts/describeHistory';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useApiInfiniteQuery } from '../../hooks/useApiInfiniteQuery';
import { useLanguage } from '../../hooks/useLanguage';
import { createStyles } from '../../theme/createStyles';
import { describeOrderStatus } from '../orders/describeOrderStatus';
import { SaleRow } from './LedgerRow';

export function PendingSalesScreen(): ReactElement {
  const { t } = useTranslation('proceeds');
  const language = useLanguage();
  const styles = useStyles();
  const query = useApiInfiniteQuery(proceedsRoutes.listPendingSales, {}, { staleTimeMs: 0 });

  return (
    <Screen title={t('pending.title')} body="fixed">
      <PagedList
        query={query}
        getItemKey={sale => sale.id}
        hasDividers
        renderItem={sale => (
          <SaleRow
            sale={sale}
            title={sale.itemName}
            amount={formatYen(sale.sellerNet)}
            details={[describeSale(sale, language)]}
            status={describeOrderStatus(sale, language)}
          />
        )}
        header={
          query.items.length > 0 && (
            <View style={styles.header}>
              <Notice message={t('pending.hint')} />
            </View>
          )
        }
        empty={<EmptyState icon={Hourglass} title={t('pending.empty')} hint={t('pending.hint')} />}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { padding: spacing.gutter, paddingBottom: spacing.xs },
}));
