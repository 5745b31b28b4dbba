import { getPrefectureOptions } from '@gareichi/core/geography/prefectures';
import { toOptions } from '@gareichi/core/i18n/options';
import {
  DAYS_TO_SHIP_LABELS,
  SHIPPING_METHOD_LABELS,
  SHIPPING_PAYER_LABELS,
} from '@gareichi/core/listings/listingOptions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { ChoicePills } from '../../../components/form/ChoicePills';
import { DropdownField } from '../../../components/form/DropdownField';
import { useLanguage } from '../../../hooks/useLanguage';
import type { DraftForm } from './useDraftForm';

/** The option that stands for a `shippingMethod` of `null`. */
const UNDECIDED_METHOD = 'undecided';

export function ShippingFields({ form }: { form: DraftForm }): ReactElement {
  const { t } = useTranslation(['listing', 'sell']);
  const language = useLanguage();
  const { fields, setFields, bindField } = form;

  return (
    <>
      <AppText role="heading" variant="section">
        {t('shipping')}
      </AppText>
      <DropdownField
        {...bindField('shipFrom')}
        label={t('fields.shipFrom')}
        options={getPrefectureOptions(language)}
        value={fields.shipFrom}
        onChange={shipFrom => setFields({ shipFrom })}
      />
      <ChoicePills
        label={t('fields.shippingPayer')}
        options={toOptions(SHIPPING_PAYER_LABELS, language)}
        value={fields.shippingPayer}
        onChange={shippingPayer => setFields({ shippingPayer })}
      />
      <DropdownField
        isOptional
        label={t('fields.shippingMethod')}
        options={[
          { value: UNDECIDED_METHOD, label: t('sell:details.undecided') },
          ...toOptions(SHIPPING_METHOD_LABELS, language),
        ]}
        value={fields.shippingMethod ?? UNDECIDED_METHOD}
        onChange={method =>
          setFields({ shippingMethod: method === UNDECIDED_METHOD ? null : method })
        }
      />
      <ChoicePills
        label={t('fields.daysToShip')}
        options={toOptions(DAYS_TO_SHIP_LABELS, language)}
        value={fields.daysToShip}
        onChange={daysToShip => setFields({ daysToShip })}
      />
    </>
  );
}
