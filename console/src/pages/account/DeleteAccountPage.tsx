import { DELETION_BLOCKER_TEXTS } from '@gareichi/core/accounts/deletionRules';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { formatYen } from '@gareichi/core/money/formatYen';
import { Alert, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { tokenStore } from '../../api/session';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { DialogButton } from '../../components/feedback/DialogButton';
import { QueryView } from '../../components/feedback/QueryView';
import { showSuccessToast } from '../../components/feedback/toasts';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useLanguage } from '../../hooks/useLanguage';
import { ReauthenticationPrompt } from '../auth/ReauthenticationPrompt';

function DeleteAccountButton({ forfeitedBalance }: { forfeitedBalance: number }): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const navigate = useNavigate();
  const deletion = useApiMutation(profileRoutes.deleteAccount, {
    async onSuccess() {
      // Leaving first keeps the next sign-in from returning to this page.
      await navigate('/account');
      await tokenStore.clearTokens();
      showSuccessToast(t('done'));
    },
  });

  function renderConfirmation(closeDialog: () => void): ReactNode {
    return (
      <ConfirmDialog
        isDestructive
        title={t('confirmTitle')}
        confirmLabel={t('submit')}
        isPending={deletion.isPending}
        onConfirm={() => deletion.mutate({ query: { forfeitedBalance } }, { onError: closeDialog })}
        onClose={closeDialog}
      >
        <Text>{t('description')}</Text>
        {forfeitedBalance > 0 && (
          <Alert color="yellow">{t('forfeit', { amount: formatYen(forfeitedBalance) })}</Alert>
        )}
      </ConfirmDialog>
    );
  }

  return (
    <>
      <DialogButton
        color="red"
        size="md"
        w={{ xs: 'fit-content' }}
        renderDialog={renderConfirmation}
      >
        {t('submit')}
      </DialogButton>
      <ReauthenticationPrompt mutation={deletion} />
    </>
  );
}

export function DeleteAccountPage(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const language = useLanguage();
  const query = useApiQuery(profileRoutes.getDeletionStatus);

  return (
    <Page title={t('title')} description={t('description')} backTo="/account">
      <Stack gap="lg" maw={760}>
        <Section title={t('erasedTitle')} description={t('erased')} />
        <Section title={t('keptTitle')} description={t('kept')} />
        <QueryView query={query}>
          {({ blockers, balance }) =>
            blockers.length === 0 ? (
              <DeleteAccountButton forfeitedBalance={balance} />
            ) : (
              <Alert color="yellow" title={t('blocked')}>
                {blockers.map(blocker => (
                  <div key={blocker}>{DELETION_BLOCKER_TEXTS[blocker][language]}</div>
                ))}
              </Alert>
            )
          }
        </QueryView>
      </Stack>
    </Page>
  );
}
