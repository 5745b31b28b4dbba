import type { Order } from '@gareichi/core/api/orderSchemas';
import { formatYen } from '@gareichi/core/money/formatYen';
import { PAY_AT_LABELS, type PayAt } from '@gareichi/core/orders/paymentOptions';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { IconButton } from '../../components/common/IconButton';
import { ValueRow } from '../../components/common/ValueRow';
import { Column, Row } from '../../components/layout/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { useDevice } from '../../hooks/useServices';
import { useErrorToast, useToast } from '../../hooks/useToast';

/** In the order in which an ATM or a kiosk asks for them. */
const CODE_FIELDS = ['institutionCode', 'paymentCode', 'confirmationCode'] as const;

const PROCEDURES: Record<PayAt, 'register' | 'kiosk' | 'atm'> = {
  'seven-eleven': 'register',
  lawson: 'kiosk',
  'family-mart': 'kiosk',
  ministop: 'kiosk',
  'daily-yamazaki': 'register',
  seicomart: 'register',
  atm: 'atm',
};

/** Renders nothing unless `order` has a payable cash code. */
export function PaymentCodeCard({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('paymentCode');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { payAt, instructionsUrl: url } = order;
  if (payAt === null || order.paymentCode === null) {
    return null;
  }

  return (
    <Card
      title={PAY_AT_LABELS[payAt][language]}
      action={
        url === null
          ? undefined
          : {
              label: t('details'),
              onPress: () => navigation.navigate('InAppBrowser', { url, title: t('howToPay') }),
            }
      }
    >
      {CODE_FIELDS.map(field => {
        const code = order[field];
        return code === null ? null : <CodeRow key={field} label={t(field)} code={code} />;
      })}
      <Divider />
      <ValueRow variant="total" label={t('amount')} value={formatYen(order.total)} />
      <AppText variant="chip" color="muted">
        {t(`steps.${PROCEDURES[payAt]}`)}
      </AppText>
    </Card>
  );
}

function CodeRow({ label, code }: { label: string; code: string }): ReactElement {
  const { t } = useTranslation('paymentCode');
  const { copyText } = useDevice();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  function copyCode(): void {
    copyText(code).then(() => showToast({ message: t('copied') }), showErrorToast);
  }

  return (
    <Row gap="sm">
      <Column grow accessible role="group" aria-label={`${label} ${code}`}>
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        <AppText variant="outcome">{code}</AppText>
      </Column>
      <IconButton variant="tinted" icon={Copy} label={t('copy', { label })} onPress={copyCode} />
    </Row>
  );
}
