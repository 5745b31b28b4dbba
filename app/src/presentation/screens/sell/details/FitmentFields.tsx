import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasSpecificBike } from '../../../../domain/drafts/draft';
import { PickerField } from '../../../components/form/PickerField';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/layout/Sheet';
import { Column, Row } from '../../../components/layout/Stack';
import { useFitmentLabels } from '../../../hooks/useFitmentLabels';
import { BikePicker, type Bike } from './BikePicker';
import type { DraftForm } from './useDraftForm';

const YEAR_FIELD_NAMES = ['yearFrom', 'yearTo'] as const;

export function FitmentFields({ form }: { form: DraftForm }): ReactElement {
  const { t } = useTranslation('sell');
  const { formatBike } = useFitmentLabels();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { fields, setFields, bindField, bindTextField } = form;
  const showsYears = hasSpecificBike(fields) || YEAR_FIELD_NAMES.some(name => fields[name] !== '');
  const makerBinding = bindField('bikeMaker');

  function selectBike(bike: Bike): void {
    setIsPickerOpen(false);
    // The years of the previous model would be a wrong fitment for the new one.
    const replacesModel = fields.bikeModel !== '' && bike.bikeModel !== fields.bikeModel;
    setFields(replacesModel ? { ...bike, yearFrom: '', yearTo: '' } : bike);
  }

  return (
    <>
      <PickerField
        {...(makerBinding.error === undefined ? bindField('bikeModel') : makerBinding)}
        isOptional
        label={t('details.fitment')}
        placeholder={t('details.fitmentPlaceholder')}
        value={formatBike(fields)}
        onPress={() => setIsPickerOpen(true)}
      />
      {showsYears && (
        <Row gap="md" align="flex-start">
          {YEAR_FIELD_NAMES.map(name => (
            <Column key={name} grow>
              <TextField
                {...bindTextField(name)}
                isOptional
                label={t(`details.${name}`)}
                inputMode="numeric"
              />
            </Column>
          ))}
        </Row>
      )}
      <Sheet
        size="list"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('details.fitmentPlaceholder')}
      >
        <BikePicker selectedBike={fields} onSelect={selectBike} />
      </Sheet>
    </>
  );
}
