import { Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';
import { ConfirmDialog } from '../feedback/ConfirmDialog';

/** While it is mounted, leaving the page asks for confirmation. */
export function DiscardGuard(): ReactNode {
  const { t } = useTranslation();
  const blocker = useBlocker(true);
  useWindowEvent('beforeunload', event => event.preventDefault());

  return (
    blocker.state === 'blocked' && (
      <ConfirmDialog
        title={t('discard.title')}
        confirmLabel={t('discard.confirm')}
        isDestructive
        onConfirm={() => blocker.proceed()}
        onClose={() => blocker.reset()}
      >
        <Text>{t('discard.message')}</Text>
      </ConfirmDialog>
    )
  );
}
