import { formatPhoneNumber } from '@gareichi/core/accounts/phoneNumbers';
import { staffRoutes } from '@gareichi/core/api/staffRoutes';
import type { CurrentUser } from '@gareichi/core/api/userSchemas';
import { getOptionIds } from '@gareichi/core/i18n/options';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { ReasonButton } from '../../components/feedback/ReasonButton';
import { Page } from '../../components/Page';
import { StatusBadge } from '../../components/StatusBadge';
import { KeywordFilter, OptionFilter } from '../../components/table/filters';
import { PagedTable } from '../../components/table/PagedTable';
import { TextLink } from '../../components/TextLink';
import { useApiInfiniteQuery } from '../../hooks/useApiQuery';
import { useMe } from '../../hooks/useMe';
import { useOptionParam, useSearchParam } from '../../hooks/useSearchParam';

const STATUS_LABELS = {
  active: { ja: '利用中', en: 'Active' },
  suspended: { ja: '利用停止中', en: 'Suspended' },
};
const STATUSES = getOptionIds(STATUS_LABELS);

function SuspensionButton({
  member: { id, nickname, suspended },
}: {
  member: CurrentUser;
}): ReactNode {
  const { t } = useTranslation('members');
  const isSelf = useMe().id === id;
  const action = suspended ? 'reinstate' : 'suspend';
  const route = suspended ? staffRoutes.reinstateMember : staffRoutes.suspendMember;

  // The key closes an open dialog if another staff member changes the status first.
  return (
    <ReasonButton
      key={action}
      size="xs"
      disabled={isSelf}
      isDestructive={!suspended}
      label={t(`${action}.label`)}
      description={t(`${action}.description`, { nickname })}
      successMessage={t(`${action}.done`)}
      onConfirm={reason => api.call(route, { params: { id }, body: { reason } })}
    />
  );
}

export function MembersPage(): ReactNode {
  const { t } = useTranslation(['members', 'common']);
  const [q] = useSearchParam('q');
  const status = useOptionParam('status', STATUSES);
  const query = useApiInfiniteQuery(staffRoutes.listMembers, { query: { q, status } });

  return (
    <Page title={t('title')}>
      <Group align="flex-end">
        <KeywordFilter label={t('search')} />
        <OptionFilter
          name="status"
          label={t('common:table.status')}
          options={STATUSES}
          optionLabels={STATUS_LABELS}
        />
      </Group>
      <PagedTable
        label={t('title')}
        query={query}
        emptyState={{ title: t('emptyTitle'), hint: t('emptyHint') }}
        columns={[
          {
            header: t('columns.member'),
            wraps: true,
            render: member => (
              <>
                <Text size="sm" fw={700}>
                  {member.nickname}
                </Text>
                <Text size="xs" c="dimmed">
                  {member.email ?? (member.phone && formatPhoneNumber(member.phone))}
                </Text>
                {member.businessName && (
                  <TextLink to={`/staff/applications/${member.id}`}>{member.businessName}</TextLink>
                )}
              </>
            ),
          },
          {
            header: t('common:table.status'),
            render: member => (
              <StatusBadge
                status={member.suspended ? 'suspended' : 'active'}
                labels={STATUS_LABELS}
              />
            ),
          },
          {
            header: t('columns.role'),
            render: member => t(`roles.${member.isStaff ? 'staff' : member.type}`),
          },
          {
            header: t('columns.ratings'),
            render: member => `${member.ratingGood} / ${member.ratingBad}`,
          },
          {
            header: t('common:table.actions'),
            align: 'right',
            render: member => (
              <Group justify="flex-end" wrap="nowrap">
                <TextLink to={`/staff/orders?userId=${member.id}`}>{t('orders')}</TextLink>
                <SuspensionButton member={member} />
              </Group>
            ),
          },
        ]}
      />
    </Page>
  );
}
