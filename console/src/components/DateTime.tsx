import { formatJapanDateTime } from '@gareichi/core/calendar/formatDate';
import type { ReactNode } from 'react';
import { useLanguage } from '../hooks/useLanguage';

/** Shows the ISO 8601 timestamp `value` in Japan time. */
export function DateTime({ value }: { value: string }): ReactNode {
  return <time dateTime={value}>{formatJapanDateTime(new Date(value), useLanguage())}</time>;
}
