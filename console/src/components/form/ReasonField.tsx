import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type FieldProps, TextAreaField } from './fields';

/** The reason that every staff action records. */
export function ReasonField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextAreaField
      {...props}
      label={t('reason.label')}
      description={t('reason.hint')}
      minRows={2}
    />
  );
}
