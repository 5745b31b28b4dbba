import { listingRoutes, type ListingSummary } from '@gareichi/core/api/listingRoutes';
import { ActionIcon, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { showSuccessToast } from '../../components/feedback/toasts';
import { useApiMutation } from '../../hooks/useApiMutation';

export function DeleteListingButton({
  listing: { id, name },
}: {
  listing: ListingSummary;
}): ReactNode {
  const { t } = useTranslation(['listings', 'common']);
  const [isOpen, { open, close }] = useDisclosure();
  const deletion = useApiMutation(listingRoutes.deleteListing, {
    onSuccess() {
      showSuccessToast(t('deletion.done'));
      close();
    },
  });

  return (
    <>
      <ActionIcon
        variant="subtle"
        color="red"
        size="lg"
        radius="xl"
        aria-label={t('deletion.label', { name })}
        onClick={open}
      >
        <Trash2 size={18} aria-hidden />
      </ActionIcon>
      {isOpen && (
        <ConfirmDialog
          isDestructive
          title={t('deletion.title')}
          confirmLabel={t('common:actions.delete')}
          isPending={deletion.isPending}
          onConfirm={() => deletion.mutate({ params: { id } })}
          onClose={close}
        >
          <Text>{t('deletion.message', { name })}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}
