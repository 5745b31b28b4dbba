import { Button, type ButtonProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { type ReactNode, useId } from 'react';

interface DialogButtonProps extends ButtonProps {
  renderDialog: (closeDialog: () => void) => ReactNode;
}

/** A button that mounts a dialog, and takes the focus back when the dialog closes. */
export function DialogButton({ renderDialog, ...buttonProps }: DialogButtonProps): ReactNode {
  const buttonId = useId();
  const [isOpen, { open, close }] = useDisclosure(false, {
    onClose: () => document.getElementById(buttonId)?.focus(),
  });

  return (
    <>
      <Button {...buttonProps} id={buttonId} aria-haspopup="dialog" onClick={open} />
      {isOpen && renderDialog(close)}
    </>
  );
}
