import type { ListingSummary } from '@gareichi/core/api/listingRoutes';
import { searchRoutes } from '@gareichi/core/api/searchRoutes';
import { LISTING_FIELD_LABELS } from '@gareichi/core/listings/listingFieldLabels';
import { CATEGORY_LABELS, LISTING_STATUS_LABELS } from '@gareichi/core/listings/listingOptions';
import { formatYen } from '@gareichi/core/money/formatYen';
import { Group } from '@mantine/core';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemLabel } from '../../components/ItemLabel';
import { Page } from '../../components/Page';
import { StatusBadge } from '../../components/StatusBadge';
import type { Column } from '../../components/table/DataTable';
import { KeywordFilter } from '../../components/table/filters';
import { PagedTable } from '../../components/table/PagedTable';
import { useApiInfiniteQuery } from '../../hooks/useApiQuery';
import { useLanguage } from '../../hooks/useLanguage';
import { useSearchParam } from '../../hooks/useSearchParam';

export function StaffListingsPage(): ReactNode {
  const { t } = useTranslation(['listings', 'common']);
  const language = useLanguage();
  const [q] = useSearchParam('q');
  const query = useApiInfiniteQuery(searchRoutes.searchListings, { query: { q } });
  const columns = useMemo(
    (): Column<ListingSummary>[] => [
      {
        header: LISTING_FIELD_LABELS.name[language],
        wraps: true,
        render: row => <ItemLabel name={row.name} photo={row.coverPhoto} to={row.id} />,
      },
      {
        header: t('common:table.status'),
        render: row => <StatusBadge status={row.status} labels={LISTING_STATUS_LABELS} />,
      },
      {
        header: LISTING_FIELD_LABELS.categoryId[language],
        render: row => CATEGORY_LABELS[row.categoryId][language],
      },
      {
        header: LISTING_FIELD_LABELS.price[language],
        align: 'right',
        render: row => formatYen(row.price),
      },
    ],
    [t, language],
  );

  return (
    <Page title={t('title')} description={t('staff.description')}>
      <Group>
        <KeywordFilter label={t('staff.search')} />
      </Group>
      <PagedTable
        label={t('title')}
        query={query}
        emptyState={{ title: t('emptyTitle'), hint: t('staff.emptyHint') }}
        columns={columns}
      />
    </Page>
  );
}
