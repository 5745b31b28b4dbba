import { Modal, type ModalProps } from '@mantine/core';
import type { ReactNode } from 'react';

/** Open for as long as it is mounted. It omits `Modal.Header`, which is a second banner landmark. */
export function Dialog({
  title,
  children,
  ...rootProps
}: Pick<ModalProps, 'title' | 'children' | 'size' | 'onClose'>): ReactNode {
  return (
    <Modal.Root {...rootProps} opened centered radius={24} padding="lg" closeOnClickOutside={false}>
      <Modal.Overlay />
      <Modal.Content>
        <Modal.Title px="lg" pt="lg">
          {title}
        </Modal.Title>
        <Modal.Body pt="md">{children}</Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}
