import { type TraderApplication, traderRoutes } from '@gareichi/core/api/traderRoutes';
import { Alert, Stack } from '@mantine/core';
import { CircleAlert, Clock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/feedback/QueryView';
import { Page } from '../../components/Page';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useMe } from '../../hooks/useMe';
import { EmailConfirmation } from '../account/EmailConfirmation';
import { ApplicationDetails } from './ApplicationDetails';
import { ApplicationForm } from './ApplicationForm';
import { ApprovedApplication } from './ApprovedApplication';

function SubmittedApplication({ application }: { application: TraderApplication }): ReactNode {
  const { t } = useTranslation('application');

  if (application.status === 'approved') {
    return <ApprovedApplication application={application} />;
  }
  if (application.status === 'rejected') {
    return (
      <>
        <Alert color="red" icon={<CircleAlert aria-hidden />} title={t('rejected.title')}>
          {application.rejectionReason}
        </Alert>
        <ApplicationForm rejectedApplication={application} />
      </>
    );
  }
  return (
    <>
      <Alert color="yellow" icon={<Clock aria-hidden />} title={t('pending.title')}>
        {t('pending.message')}
      </Alert>
      <EmailConfirmation />
      <ApplicationDetails application={application} />
    </>
  );
}

export function ApplicationPage(): ReactNode {
  const { t } = useTranslation('application');
  const hasApplied = useMe().traderStatus !== 'none';
  const query = useApiQuery(traderRoutes.getApplication, {}, { enabled: hasApplied });

  return (
    <Page title={t('title')} description={hasApplied ? undefined : t('description')}>
      <Stack gap="lg" maw={760}>
        {hasApplied ? (
          <QueryView query={query}>
            {application => <SubmittedApplication application={application} />}
          </QueryView>
        ) : (
          <ApplicationForm />
        )}
      </Stack>
    </Page>
  );
}
