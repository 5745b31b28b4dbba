import { staffReasonSchema } from '@gareichi/core/staff/staffActionTypes';
import { Button, type ButtonProps, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showFormError, useZodForm } from '../../hooks/useZodForm';
import { TextAreaField } from '../form/fields';
import { ConfirmDialog } from './ConfirmDialog';
import { showSuccessToast } from './toasts';

const reasonFormSchema = z.object({ reason: staffReasonSchema });

interface ReasonDialogProps {
  /** The dialog's title and the text of its confirm button. */
  label: string;
  /** What confirming does. */
  description: string;
  successMessage: string;
  isDestructive?: boolean;
  /** Calls the API with `api.call`. The dialog closes when it resolves and shows its error otherwise. */
  onConfirm: (reason: string) => Promise<unknown>;
}

function ReasonDialog({
  label,
  description,
  successMessage,
  isDestructive,
  onConfirm,
  onClose,
}: ReasonDialogProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const form = useZodForm(reasonFormSchema, { reason: '' });
  const mutation = useMutation({
    mutationFn: onConfirm,
    onSuccess() {
      showSuccessToast(successMessage);
      onClose();
    },
    onError: error => showFormError(form, error),
    onSettled: () => void queryClient.invalidateQueries(),
  });

  return (
    <ConfirmDialog
      title={label}
      confirmLabel={label}
      isDestructive={isDestructive}
      isPending={mutation.isPending}
      onConfirm={form.handleSubmit(({ reason }) => mutation.mutate(reason))}
      onClose={onClose}
    >
      <Text>{description}</Text>
      <TextAreaField
        control={form.control}
        name="reason"
        label={t('reason.label')}
        description={t('reason.hint')}
        data-autofocus
      />
    </ConfirmDialog>
  );
}

/** A button for a staff action, which asks for confirmation and for the reason that is logged. */
export function ReasonButton({
  variant = 'light',
  size,
  disabled,
  ...dialogProps
}: ReasonDialogProps & Pick<ButtonProps, 'variant' | 'size' | 'disabled'>): ReactNode {
  const [isOpen, { open, close }] = useDisclosure();

  return (
    <>
      <Button
        variant={variant}
        size={size}
        disabled={disabled}
        color={dialogProps.isDestructive ? 'red' : 'blue'}
        onClick={open}
      >
        {dialogProps.label}
      </Button>
      {isOpen && <ReasonDialog {...dialogProps} onClose={close} />}
    </>
  );
}
