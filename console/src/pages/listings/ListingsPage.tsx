import { type TraderListing, traderRoutes } from '@gareichi/core/api/traderRoutes';
import { LISTING_FIELD_LABELS } from '@gareichi/core/listings/listingFieldLabels';
import { LISTING_STATUS_LABELS } from '@gareichi/core/listings/listingOptions';
import { isListingEditable } from '@gareichi/core/listings/listingRules';
import { formatYen } from '@gareichi/core/money/formatYen';
import { Button, Group } from '@mantine/core';
import { Plus } from 'lucide-react';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { DateTime } from '../../components/DateTime';
import { ItemLabel } from '../../components/ItemLabel';
import { Page } from '../../components/Page';
import { StatusBadge } from '../../components/StatusBadge';
import type { Column } from '../../components/table/DataTable';
import { KeywordFilter, OptionFilter } from '../../components/table/filters';
import { PagedTable } from '../../components/table/PagedTable';
import { useApiInfiniteQuery } from '../../hooks/useApiQuery';
import { useLanguage } from '../../hooks/useLanguage';
import { useOptionParam, useSearchParam } from '../../hooks/useSearchParam';
import { DeleteListingButton } from './DeleteListingButton';

const STATUSES = traderRoutes.listListings.query.shape.status.unwrap().options;

export function ListingsPage(): ReactNode {
  const { t } = useTranslation(['listings', 'common']);
  const language = useLanguage();
  const [q] = useSearchParam('q');
  const status = useOptionParam('status', STATUSES);
  const query = useApiInfiniteQuery(traderRoutes.listListings, { query: { q, status } });
  const columns = useMemo(
    (): Column<TraderListing>[] => [
      {
        header: LISTING_FIELD_LABELS.name[language],
        wraps: true,
        render: row => (
          <ItemLabel
            name={row.name}
            photo={row.coverPhoto}
            caption={row.partNumber}
            to={isListingEditable(row.status) ? row.id : undefined}
          />
        ),
      },
      {
        header: t('common:table.status'),
        render: row => <StatusBadge status={row.status} labels={LISTING_STATUS_LABELS} />,
      },
      {
        header: LISTING_FIELD_LABELS.price[language],
        align: 'right',
        render: row => formatYen(row.price),
      },
      { header: t('updatedAt'), render: row => <DateTime value={row.updatedAt} /> },
      {
        header: t('common:table.actions'),
        align: 'right',
        render: row => isListingEditable(row.status) && <DeleteListingButton listing={row} />,
      },
    ],
    [t, language],
  );

  return (
    <Page
      title={t('title')}
      actions={
        <Button component={Link} to="new" leftSection={<Plus size={16} aria-hidden />}>
          {t('create')}
        </Button>
      }
    >
      <Group align="flex-end">
        <KeywordFilter label={t('search')} />
        <OptionFilter
          name="status"
          label={t('common:table.status')}
          options={STATUSES}
          optionLabels={LISTING_STATUS_LABELS}
        />
      </Group>
      <PagedTable
        label={t('title')}
        query={query}
        emptyState={{ title: t('emptyTitle'), hint: t('emptyHint') }}
        columns={columns}
      />
    </Page>
  );
}
