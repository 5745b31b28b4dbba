import { Button, Group, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Form } from '../form/Form';
import { Dialog } from './Dialog';

export interface ConfirmDialogProps {
  title: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isPending?: boolean;
  isWide?: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

/** A modal form. It is open for as long as it is mounted. */
export function ConfirmDialog({
  title,
  confirmLabel,
  isDestructive = false,
  isPending = false,
  isWide = false,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Dialog size={isWide ? 'lg' : 'md'} title={title} onClose={onClose}>
      <Form onSubmit={onConfirm}>
        <Stack>
          {children}
          <Group justify="flex-end" gap="xs">
            <Button variant="default" onClick={onClose}>
              {t('actions.cancel')}
            </Button>
            <Button type="submit" color={isDestructive ? 'red' : 'blue'} loading={isPending}>
              {confirmLabel}
            </Button>
          </Group>
        </Stack>
      </Form>
    </Dialog>
  );
}
