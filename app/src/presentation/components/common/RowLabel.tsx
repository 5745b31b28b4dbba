import type { ReactElement } from 'react';
import { Column } from '../layout/Stack';
import { AppText, type AppTextProps } from './AppText';

interface RowLabelProps extends Pick<AppTextProps, 'bold' | 'color'> {
  label: string;
  description: string | undefined;
}

/** A label above its description. It takes the width that the rest of its row leaves. */
export function RowLabel({ label, description, ...labelProps }: RowLabelProps): ReactElement {
  return (
    <Column grow>
      <AppText {...labelProps}>{label}</AppText>
      {description !== undefined && (
        <AppText variant="caption" color="muted">
          {description}
        </AppText>
      )}
    </Column>
  );
}
