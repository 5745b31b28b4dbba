import { useIsFocused } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Outcome } from '../../components/feedback/Outcome';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { Column } from '../../components/layout/Stack';
import type { StackScreenProps } from '../../navigation/types';
import { NextDeadline } from './NextDeadline';
import { PaymentCodeCard } from './PaymentCodeCard';
import { useOrder } from './useOrder';

export function PaymentCodeScreen({
  navigation,
  route,
}: StackScreenProps<'PaymentCode'>): ReactElement {
  const { t } = useTranslation('paymentCode');
  const { orderId } = route.params;
  const query = useOrder(orderId);
  const isFocused = useIsFocused();
  const isCodeClosed = query.data?.paymentCode === null;

  useEffect(() => {
    if (isCodeClosed && isFocused) {
      navigation.replace('TransactionRoom', { orderId });
    }
  }, [isCodeClosed, isFocused, navigation, orderId]);

  return (
    <Screen
      title={t('title')}
      backButton="close"
      footer={
        <Button
          label={t('openOrder')}
          onPress={() => navigation.replace('TransactionRoom', { orderId })}
        />
      }
    >
      <QueryView query={query}>
        {order => (
          <Outcome tone="info" icon={ReceiptText} title={t('heading')} message={t('message')}>
            <Column gap="md">
              <Card variant="filled">
                <NextDeadline order={order} />
              </Card>
              <PaymentCodeCard order={order} />
            </Column>
          </Outcome>
        )}
      </QueryView>
    </Screen>
  );
}
