import { formatJapanDateTime } from '@gareichi/core/calendar/formatDate';
import { getNextPayoutOpening } from '@gareichi/core/payouts/payoutWindow';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useLanguage } from '../../hooks/useLanguage';

/** Says when requests reopen. Renders nothing on a weekday. */
export function WeekendNotice({ serverNow }: { serverNow: Date }): ReactElement | null {
  const { t } = useTranslation('proceeds');
  const language = useLanguage();
  const nextOpening = getNextPayoutOpening(serverNow);
  return (
    nextOpening && (
      <Notice
        tone="warning"
        icon={CalendarClock}
        title={t('weekend.title')}
        message={t('weekend.reopens', { time: formatJapanDateTime(nextOpening, language) })}
      />
    )
  );
}
