import { type TraderApplication, traderRoutes } from '@gareichi/core/api/traderRoutes';
import { traderContactInputSchema } from '@gareichi/core/traders/traderApplication';
import { Alert, Anchor } from '@mantine/core';
import { BadgeCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { DialogButton } from '../../components/feedback/DialogButton';
import { showSuccessToast } from '../../components/feedback/toasts';
import { useApiMutation } from '../../hooks/useApiMutation';
import { showFormError, useZodForm } from '../../hooks/useZodForm';
import { ApplicationDetails } from './ApplicationDetails';
import { ContactFields } from './ContactFields';

function ContactDialog({
  application,
  onClose,
}: {
  application: TraderApplication;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['application', 'common']);
  const form = useZodForm(traderContactInputSchema, application);
  const update = useApiMutation(traderRoutes.updateContact, {
    onSuccess() {
      showSuccessToast(t('contactSaved'));
      onClose();
    },
    onError: error => showFormError(form, error),
  });

  return (
    <ConfirmDialog
      isWide
      title={t('business.title')}
      confirmLabel={t('common:actions.save')}
      isPending={update.isPending}
      onConfirm={form.handleSubmit(body => update.mutate({ body }))}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <ContactFields />
      </FormProvider>
    </ConfirmDialog>
  );
}

export function ApprovedApplication({
  application,
}: {
  application: TraderApplication;
}): ReactNode {
  const { t } = useTranslation(['application', 'common']);

  return (
    <>
      <Alert color="green" icon={<BadgeCheck aria-hidden />} title={t('approved.title')}>
        {t('approved.message')}
        <Anchor href={application.pageUrl} display="block" size="sm" underline="always">
          {application.pageUrl}
        </Anchor>
      </Alert>
      <ApplicationDetails
        application={application}
        editButton={
          <DialogButton
            variant="light"
            renderDialog={close => <ContactDialog application={application} onClose={close} />}
          >
            {t('common:actions.edit')}
          </DialogButton>
        }
      />
    </>
  );
}
