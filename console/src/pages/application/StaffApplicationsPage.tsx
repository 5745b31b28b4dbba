import { staffRoutes } from '@gareichi/core/api/staffRoutes';
import { getPrefectureLabel } from '@gareichi/core/geography/prefectures';
import { TRADER_STATUS_LABELS } from '@gareichi/core/traders/traderApplication';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTime } from '../../components/DateTime';
import { Page } from '../../components/Page';
import { StatusBadge } from '../../components/StatusBadge';
import { OptionFilter } from '../../components/table/filters';
import { PagedTable } from '../../components/table/PagedTable';
import { TextLink } from '../../components/TextLink';
import { useApiInfiniteQuery } from '../../hooks/useApiQuery';
import { useLanguage } from '../../hooks/useLanguage';
import { useOptionParam } from '../../hooks/useSearchParam';

const STATUSES = ['pending', 'approved', 'rejected'] as const;

export function StaffApplicationsPage(): ReactNode {
  const { t } = useTranslation(['application', 'common']);
  const language = useLanguage();
  const status = useOptionParam('status', STATUSES);
  const query = useApiInfiniteQuery(staffRoutes.listApplications, { query: { status } });

  return (
    <Page title={t('review.title')}>
      <Group>
        <OptionFilter
          name="status"
          label={t('common:table.status')}
          options={STATUSES}
          optionLabels={TRADER_STATUS_LABELS}
        />
      </Group>
      <PagedTable
        label={t('review.title')}
        query={query}
        emptyState={{ title: t('review.emptyTitle'), hint: t('review.emptyHint') }}
        columns={[
          {
            header: t('review.businessName'),
            wraps: true,
            render: row => <TextLink to={row.id}>{row.businessName}</TextLink>,
          },
          {
            header: t('common:table.status'),
            render: row => <StatusBadge status={row.status} labels={TRADER_STATUS_LABELS} />,
          },
          { header: t('fields.registrationNo'), render: row => row.registrationNo },
          {
            header: t('fields.prefecture'),
            render: row => getPrefectureLabel(row.prefecture, language),
          },
          { header: t('review.submittedAt'), render: row => <DateTime value={row.submittedAt} /> },
        ]}
      />
    </Page>
  );
}
