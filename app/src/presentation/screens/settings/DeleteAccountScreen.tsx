import {
  DELETION_BLOCKER_TEXTS,
  type DeletionBlocker,
} from '@gareichi/core/accounts/deletionRules';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { formatYen } from '@gareichi/core/money/formatYen';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button, type ButtonAction } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/feedback/Notice';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { Column } from '../../components/layout/Stack';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirm } from '../../hooks/useConfirm';
import { useDraftService } from '../../hooks/useDraftService';
import { useLanguage } from '../../hooks/useLanguage';
import { useApi } from '../../hooks/useServices';
import { useErrorToast, useToast } from '../../hooks/useToast';
import { useUserId } from '../../hooks/useUserId';
import type { StackScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../redux/hooks';
import { signOut } from '../../redux/sessionThunks';
import { ReauthenticationSheet } from '../auth/ReauthenticationSheet';
import { useReauthentication } from '../auth/useReauthentication';

export function DeleteAccountScreen({
  navigation,
}: StackScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('settings');
  const api = useApi();
  const userId = useUserId();
  const draftService = useDraftService();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const { runWithReauthentication, sheetProps } = useReauthentication();
  const status = useApiQuery(profileRoutes.getDeletionStatus, {}, { staleTimeMs: 0 });
  const balance = status.data?.balance ?? 0;
  const amount = formatYen(balance);

  async function deleteAccount(forfeitedBalance: number): Promise<void> {
    await api.call(profileRoutes.deleteAccount, { query: { forfeitedBalance } });
    await dispatch(signOut());
    if (userId !== null) {
      await draftService.eraseAccountData(userId);
    }
  }

  const deletion = useMutation({
    mutationFn: (forfeitedBalance: number) =>
      runWithReauthentication(() => deleteAccount(forfeitedBalance)),
    onSuccess() {
      navigation.popToTop();
      showToast({ message: t('deletion.done') });
    },
    onError(error) {
      showErrorToast(error);
      void status.refetch();
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('deletion.irreversible'),
      confirmLabel: balance > 0 ? t('deletion.confirmForfeit', { amount }) : t('deletion.submit'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(balance);
    }
  }

  return (
    <Screen
      title={t('deletion.title')}
      onRefresh={status.refetch}
      footer={
        <Button
          label={t('deletion.submit')}
          variant="danger"
          disabled={status.data?.blockers.length !== 0}
          isLoading={deletion.isPending}
          onPress={() => void confirmDeletion()}
        />
      }
    >
      <QueryView query={status}>
        {({ blockers }) => (
          <Column gap="md">
            <AppText role="heading" variant="section">
              {t(blockers.length > 0 ? 'deletion.blocked' : 'deletion.irreversible')}
            </AppText>
            {blockers.map(blocker => (
              <BlockerNotice key={blocker} blocker={blocker} />
            ))}
            {blockers.length === 0 && balance > 0 && (
              <Notice tone="warning" message={t('deletion.forfeit', { amount })} />
            )}
            <Card title={t('deletion.erasedTitle')}>
              <AppText>{t('deletion.erased')}</AppText>
            </Card>
            <Card title={t('deletion.keptTitle')}>
              <AppText>{t('deletion.kept')}</AppText>
            </Card>
          </Column>
        )}
      </QueryView>
      <ReauthenticationSheet {...sheetProps} />
    </Screen>
  );
}

function BlockerNotice({ blocker }: { blocker: DeletionBlocker }): ReactElement {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const isAboutOrders = blocker === 'open_orders' || blocker === 'unsettled_refunds';
  const action: ButtonAction = isAboutOrders
    ? {
        label: t('deletion.openOrders'),
        onPress: () => navigation.popTo('Tabs', { screen: 'MyPage' }),
      }
    : { label: t('deletion.openProceeds'), onPress: () => navigation.navigate('Proceeds') };

  return (
    <Notice
      tone="warning"
      message={DELETION_BLOCKER_TEXTS[blocker][language]}
      action={blocker === 'staff_role' ? undefined : action}
    />
  );
}
