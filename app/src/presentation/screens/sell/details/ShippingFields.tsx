import { getPrefectureOptions } from '@gareichi/core/geography/prefectures';
import { toOptions } from '@gareichi/core/i18n/options';
import {
  DAYS_TO_SHIP_LABELS,
  SHIPPING_METHOD_LABELS,
  SHIPPING_PAYER_LABELS,
} from '@gareichi/core/listings/listingOptions';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftFields } from '../../../../domain/drafts/draft';
import { AppText } from '../../../components/common/AppText';
import { ChoicePills } from '../../../components/form/ChoicePills';
import { DropdownField } from '../../../components/form/DropdownField';
import { useLanguage } from '../../../hooks/useLanguage';
import type { DraftForm, FieldBinding } from './useDraftForm';

/** The option that stands for a `shippingMethod` of `null`. */
const UNDECIDED_METHOD = 'undecided';

interface ShippingFieldsProps extends Pick<
  DraftFields,
  'shipFrom' | 'shippingPayer' | 'shippingMethod' | 'daysToShip'
> {
  shipFromRef: FieldBinding['ref'];
  shipFromError: FieldBinding['error'];
  setFields: DraftForm['setFields'];
}

export function ShippingFields({ form }: { form: DraftForm }): ReactElement {
  const { fields, setFields, bindField } = form;
  const { ref: shipFromRef, error: shipFromError } = bindField('shipFrom');
  return (
    <MemoizedShippingFields
      shipFrom={fields.shipFrom}
      shippingPayer={fields.shippingPayer}
      shippingMethod={fields.shippingMethod}
      daysToShip={fields.daysToShip}
      shipFromRef={shipFromRef}
      shipFromError={shipFromError}
      setFields={setFields}
    />
  );
}

// Memoized so that a keystroke in a text field does not render these pickers again.
const MemoizedShippingFields = memo(function MemoizedShippingFields({
  shipFromRef,
  shipFromError,
  setFields,
  ...fields
}: ShippingFieldsProps): ReactElement {
  const { t } = useTranslation(['listing', 'sell']);
  const language = useLanguage();

  return (
    <>
      <AppText role="heading" variant="section">
        {t('shipping')}
      </AppText>
      <DropdownField
        ref={shipFromRef}
        error={shipFromError}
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
});
