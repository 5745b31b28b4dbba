import { type LoggedStaffAction, staffRoutes } from '@gareichi/core/api/staffRoutes';
import { getOptionIds } from '@gareichi/core/i18n/options';
import { STAFF_ACTION_LABELS, type StaffActionType } from '@gareichi/core/staff/staffActionTypes';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTime } from '../../components/DateTime';
import { Page } from '../../components/Page';
import { OptionFilter } from '../../components/table/filters';
import { PagedTable } from '../../components/table/PagedTable';
import { TextLink } from '../../components/TextLink';
import { useApiInfiniteQuery } from '../../hooks/useApiQuery';
import { useLanguage } from '../../hooks/useLanguage';
import { useOptionParam } from '../../hooks/useSearchParam';

const ACTION_TYPES = getOptionIds(STAFF_ACTION_LABELS);

/** Followed by a target's id, each gives the path of the page that shows it. */
const TARGET_PATH_PREFIXES: Partial<Record<StaffActionType, string>> = {
  approve_trader: '/staff/applications/',
  reject_trader: '/staff/applications/',
  suspend_member: '/staff/members?q=',
  reinstate_member: '/staff/members?q=',
  remove_listing: '/staff/listings/',
  resume_order: '/staff/orders/',
  complete_order: '/staff/orders/',
  cancel_order: '/staff/orders/',
};

function ActionCell({ entry: { action, targetId } }: { entry: LoggedStaffAction }): ReactNode {
  const label = STAFF_ACTION_LABELS[action][useLanguage()];
  const pathPrefix = TARGET_PATH_PREFIXES[action];

  return (
    <>
      {pathPrefix ? (
        <TextLink to={pathPrefix + targetId}>{label}</TextLink>
      ) : (
        <Text size="sm" fw={700}>
          {label}
        </Text>
      )}
      <Text size="xs" c="dimmed">
        {targetId}
      </Text>
    </>
  );
}

export function ActionLogPage(): ReactNode {
  const { t } = useTranslation('actionLog');
  const action = useOptionParam('action', ACTION_TYPES);
  const query = useApiInfiniteQuery(staffRoutes.listActions, { query: { action } });

  return (
    <Page title={t('title')} description={t('description')}>
      <Group>
        <OptionFilter
          name="action"
          label={t('action')}
          options={ACTION_TYPES}
          optionLabels={STAFF_ACTION_LABELS}
        />
      </Group>
      <PagedTable
        label={t('title')}
        query={query}
        emptyState={{ title: t('emptyTitle') }}
        columns={[
          { header: t('action'), render: entry => <ActionCell entry={entry} /> },
          { header: t('reason'), wraps: true, render: entry => entry.reason },
          {
            header: t('staff'),
            wraps: true,
            render: ({ staff, createdAt }) => (
              <>
                {staff.email ?? staff.nickname}
                <Text size="xs" c="dimmed">
                  <DateTime value={createdAt} />
                </Text>
              </>
            ),
          },
        ]}
      />
    </Page>
  );
}
