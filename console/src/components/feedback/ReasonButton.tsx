import { staffReasonSchema } from '@gareichi/core/staff/staffActionTypes';
import { type ButtonProps, Text } from '@mantine/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { showFormError, useZodForm } from '../../hooks/useZodForm';
import { ReasonField } from '../form/ReasonField';
import { ConfirmDialog } from './ConfirmDialog';
import { DialogButton } from './DialogButton';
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
      <ReasonField control={form.control} name="reason" />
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
  return (
    <DialogButton
      variant={variant}
      size={size}
      disabled={disabled}
      color={dialogProps.isDestructive ? 'red' : 'blue'}
      renderDialog={close => <ReasonDialog {...dialogProps} onClose={close} />}
    >
      {dialogProps.label}
    </DialogButton>
  );
}
