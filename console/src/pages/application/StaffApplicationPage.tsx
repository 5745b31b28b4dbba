import { staffRoutes } from '@gareichi/core/api/staffRoutes';
import { TRADER_STATUS_LABELS } from '@gareichi/core/traders/traderApplication';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { DateTime } from '../../components/DateTime';
import { DetailList } from '../../components/DetailList';
import { QueryView } from '../../components/feedback/QueryView';
import { ReasonButton } from '../../components/feedback/ReasonButton';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useIdParams } from '../../hooks/useIdParams';
import { MemberLink } from '../members/MemberLink';
import { ApplicationDetails } from './ApplicationDetails';

export function StaffApplicationPage(): ReactNode {
  const { t } = useTranslation(['application', 'common']);
  const params = useIdParams();
  const query = useApiQuery(staffRoutes.getApplication, { params });

  const reviewButtons = query.data?.status === 'pending' && (
    <>
      <ReasonButton
        isDestructive
        label={t('review.reject')}
        description={t('review.rejectDescription')}
        successMessage={t('review.rejected')}
        onConfirm={reason => api.call(staffRoutes.rejectApplication, { params, body: { reason } })}
      />
      <ReasonButton
        variant="filled"
        label={t('review.approve')}
        description={t('review.approveDescription')}
        successMessage={t('review.approved')}
        onConfirm={reason => api.call(staffRoutes.approveApplication, { params, body: { reason } })}
      />
    </>
  );

  return (
    <Page
      title={query.data?.businessName ?? t('review.title')}
      backTo="/staff/applications"
      actions={reviewButtons}
    >
      <QueryView query={query}>
        {application => (
          <>
            <Section title={t('review.summary')}>
              <DetailList
                details={[
                  {
                    label: t('common:table.status'),
                    value: (
                      <StatusBadge status={application.status} labels={TRADER_STATUS_LABELS} />
                    ),
                  },
                  {
                    label: t('review.submittedAt'),
                    value: <DateTime value={application.submittedAt} />,
                  },
                  {
                    label: t('review.reviewedAt'),
                    value: application.reviewedAt && <DateTime value={application.reviewedAt} />,
                  },
                  { label: t('review.rejectionReason'), value: application.rejectionReason },
                  {
                    label: t('review.member'),
                    value: (
                      <MemberLink userId={application.userId}>{t('review.openMember')}</MemberLink>
                    ),
                  },
                ]}
              />
            </Section>
            <ApplicationDetails application={application} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
