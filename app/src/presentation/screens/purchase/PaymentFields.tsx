import { toOptions } from '@gareichi/core/i18n/options';
import { calculateBuyerTotal } from '@gareichi/core/money/fees';
import { formatYen } from '@gareichi/core/money/formatYen';
import type { PaymentChoice, paymentChoiceSchema } from '@gareichi/core/orders/orderInput';
import { CASH_PAYMENT_DAYS } from '@gareichi/core/orders/orderRules';
import {
  type CashPaymentCaps,
  getCapViolation,
  PAY_AT_LABELS,
  PAYMENT_METHOD_LABELS,
} from '@gareichi/core/orders/paymentOptions';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FieldFrame } from '../../components/form/FieldFrame';
import { FormChoicePills, FormTextField } from '../../components/form/formFields';
import { OptionCard } from '../../components/form/OptionCard';
import { Column } from '../../components/layout/Stack';
import { useLanguage } from '../../hooks/useLanguage';

interface PaymentFieldsProps {
  control: Control<z.input<typeof paymentChoiceSchema>, unknown, PaymentChoice>;
  price: number;
  caps: CashPaymentCaps;
  accountEmail: string | null;
}

export function PaymentFields({
  control,
  price,
  caps,
  accountEmail,
}: PaymentFieldsProps): ReactElement {
  const { t } = useTranslation('purchase');
  const language = useLanguage();
  const { field: method } = useController({ control, name: 'paymentMethod' });
  const payAt = useWatch({ control, name: 'payAt' });

  const { paymentFee, total } = calculateBuyerTotal(price, 'konbini');
  const payAtOptions = toOptions(PAY_AT_LABELS, language).map(option => ({
    ...option,
    violation: getCapViolation(total, option.value, caps)?.[language],
  }));
  const allowedOptions = payAtOptions.filter(option => !option.violation);
  const violationText = [...new Set(payAtOptions.flatMap(option => option.violation ?? []))].join(
    '\n',
  );
  const isCashAllowed = allowedOptions.length > 0;
  const isCash = method.value === 'konbini';

  return (
    <>
      <FieldFrame label={t('method.title')}>
        <Column gap="sm" role="radiogroup" aria-label={t('method.title')}>
          <OptionCard
            label={PAYMENT_METHOD_LABELS.card[language]}
            description={t('method.cardHint')}
            value={t('method.noFee')}
            isSelected={!isCash}
            onPress={() => method.onChange('card')}
          />
          <OptionCard
            label={PAYMENT_METHOD_LABELS.konbini[language]}
            description={
              isCashAllowed
                ? t('method.konbiniHint', { dayCount: CASH_PAYMENT_DAYS })
                : violationText
            }
            value={`+${formatYen(paymentFee)}`}
            isSelected={isCash}
            disabled={!isCashAllowed}
            onPress={() => method.onChange('konbini')}
          />
        </Column>
      </FieldFrame>
      {isCash && (
        <FormChoicePills
          control={control}
          name="payAt"
          label={t('method.payAt')}
          hint={violationText || undefined}
          options={allowedOptions}
        />
      )}
      {isCash && accountEmail === null && (
        <FormTextField
          control={control}
          name="payer.email"
          label={t('payer.email')}
          hint={t('payer.emailHint')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {isCash && payAt === 'atm' && (
        <>
          <FormTextField
            control={control}
            name="payer.familyNameKana"
            label={t('payer.familyNameKana')}
            placeholder="ヤマダ"
          />
          <FormTextField
            control={control}
            name="payer.givenNameKana"
            label={t('payer.givenNameKana')}
            placeholder="タロウ"
          />
        </>
      )}
    </>
  );
}
