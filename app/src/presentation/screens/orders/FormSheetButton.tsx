import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/feedback/Notice';
import { Sheet } from '../../components/layout/Sheet';
import { useErrorMessage } from '../../hooks/useErrorMessage';

interface FormSheetButtonProps {
  label: string;
  variant?: 'primary' | 'text';
  submitLabel: string;
  isSubmitting: boolean;
  error: Error | null;
  onSubmit: () => void;
  /** The form's fields. Their values belong to the caller, so they survive a dismissed sheet. */
  children: ReactNode;
}

/** A button that opens a form in a sheet. Success removes the action, which unmounts both. */
export function FormSheetButton({
  label,
  variant,
  submitLabel,
  isSubmitting,
  error,
  onSubmit,
  children,
}: FormSheetButtonProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={label} variant={variant} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        footer={
          <>
            {error && <Notice tone="danger" message={getErrorMessage(error)} />}
            <Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />
          </>
        }
      >
        {children}
      </Sheet>
    </>
  );
}
