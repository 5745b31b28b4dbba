import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { StatusDisc } from '../../components/feedback/StatusDisc';
import { Screen } from '../../components/layout/Screen';
import { Column } from '../../components/layout/Stack';
import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';
import { useCodeSubmission } from './useCodeSubmission';

const CHANNEL_ICONS = { mail: MailOpen, sms: MessageSquareText };

interface CodeEntryProps {
  channel: keyof typeof CHANNEL_ICONS;
  /** The address or number to which the code went, formatted for display. */
  destination: string;
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
  onBack: () => void;
  explanation?: string;
  submitLabel?: string;
  /** Renders a field below the code. Without one, the last digit submits the code. */
  renderExtraField?: (submitCode: () => void) => ReactElement;
}

/** The step that a screen shows in place of its form once a one-time code has been sent. */
export function CodeEntry({
  channel,
  destination,
  onSubmit,
  onResend,
  onBack,
  explanation,
  submitLabel,
  renderExtraField,
}: CodeEntryProps): ReactElement {
  const { t } = useTranslation('auth');
  const { field, isPending, submitCode } = useCodeSubmission(onSubmit, {
    submitsWhenComplete: renderExtraField === undefined,
  });

  return (
    <Screen
      title={t('code.title')}
      onBack={onBack}
      footer={
        <Button
          label={submitLabel ?? t('code.submit')}
          isLoading={isPending}
          onPress={submitCode}
        />
      }
    >
      <Column gap="md">
        <StatusDisc icon={CHANNEL_ICONS[channel]} tone="info" />
        <Column>
          <AppText variant="chip" color="muted" align="center">
            {explanation ?? t('code.sent')}
          </AppText>
          <AppText bold align="center">
            {destination}
          </AppText>
        </Column>
      </Column>
      <CodeField {...field} />
      {renderExtraField?.(submitCode)}
      <ResendCodeButton onResend={onResend} />
    </Screen>
  );
}
