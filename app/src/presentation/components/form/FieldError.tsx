import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
