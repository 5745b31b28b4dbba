import { commentRoutes } from '@gareichi/core/api/commentRoutes';
import { type Report, reportRoutes } from '@gareichi/core/api/reportRoutes';
import {
  REPORT_REASON_LABELS,
  REPORT_STATUS_LABELS,
  REPORT_STATUSES,
  REPORT_TARGET_LABELS,
} from '@gareichi/core/listings/reportOptions';
import { Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { DateTime } from '../../components/DateTime';
import { ReasonButton } from '../../components/feedback/ReasonButton';
import { Page } from '../../components/Page';
import { StatusBadge } from '../../components/StatusBadge';
import { OptionFilter } from '../../components/table/filters';
import { PagedTable } from '../../components/table/PagedTable';
import { TextLink } from '../../components/TextLink';
import { useApiInfiniteQuery } from '../../hooks/useApiQuery';
import { useLanguage } from '../../hooks/useLanguage';
import { useOptionParam } from '../../hooks/useSearchParam';
import { MemberLink } from '../members/MemberLink';

function TargetCell({
  report: { listing, reportedMember, commentBody },
}: {
  report: Report;
}): ReactNode {
  const language = useLanguage();

  return (
    <>
      {commentBody && (
        <div className="user-text">
          {REPORT_TARGET_LABELS.comment[language]}: {commentBody}
        </div>
      )}
      {listing && (
        <div>
          {REPORT_TARGET_LABELS.listing[language]}:{' '}
          <TextLink to={`/staff/listings/${listing.id}`}>{listing.name}</TextLink>
        </div>
      )}
      <div>
        {REPORT_TARGET_LABELS.member[language]}:{' '}
        <MemberLink userId={reportedMember.id}>{reportedMember.nickname}</MemberLink>
      </div>
    </>
  );
}

function ReasonCell({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation('reports');
  const language = useLanguage();

  return (
    <>
      <b>{REPORT_REASON_LABELS[report.reason][language]}</b>
      <div className="user-text">{report.detail}</div>
      <Text size="xs" c="dimmed">
        {t('reporter')}: {report.reporter.nickname} · <DateTime value={report.createdAt} />
      </Text>
    </>
  );
}

function ReportActions({ report: { id, targetType, targetId } }: { report: Report }): ReactNode {
  const { t } = useTranslation('reports');

  return (
    <Stack align="flex-end" gap="xs">
      {targetType === 'comment' && (
        <ReasonButton
          isDestructive
          size="xs"
          label={t('deleteComment.label')}
          description={t('deleteComment.description')}
          successMessage={t('deleteComment.done')}
          onConfirm={reason =>
            api.call(commentRoutes.deleteCommentAsStaff, {
              params: { id: targetId },
              body: { reason },
            })
          }
        />
      )}
      <ReasonButton
        size="xs"
        label={t('close.label')}
        description={t('close.description')}
        successMessage={t('close.done')}
        onConfirm={reason =>
          api.call(reportRoutes.closeReport, { params: { id }, body: { reason } })
        }
      />
    </Stack>
  );
}

export function ReportsPage(): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const status = useOptionParam('status', REPORT_STATUSES);
  const query = useApiInfiniteQuery(reportRoutes.listReports, { query: { status } });

  return (
    <Page title={t('title')} description={t('description')}>
      <Group>
        <OptionFilter
          name="status"
          label={t('common:table.status')}
          options={REPORT_STATUSES}
          optionLabels={REPORT_STATUS_LABELS}
        />
      </Group>
      <PagedTable
        label={t('title')}
        query={query}
        emptyState={{ title: t('emptyTitle'), hint: t('emptyHint') }}
        columns={[
          {
            header: t('columns.target'),
            wraps: true,
            render: report => <TargetCell report={report} />,
          },
          {
            header: t('columns.reason'),
            wraps: true,
            render: report => <ReasonCell report={report} />,
          },
          {
            header: t('common:table.status'),
            render: report => <StatusBadge status={report.status} labels={REPORT_STATUS_LABELS} />,
          },
          {
            header: t('common:table.actions'),
            align: 'right',
            render: report => report.status === 'open' && <ReportActions report={report} />,
          },
        ]}
      />
    </Page>
  );
}
