import { LISTING_FIELD_LABELS } from '@gareichi/core/listings/listingFieldLabels';
import { Button, CloseButton, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField, TextField } from '../../components/form/fields';
import { useLanguage } from '../../hooks/useLanguage';
import { useMakerOptions } from '../../hooks/useMakerOptions';
import type { TermControl } from './termForm';

export function ModelFields({ control }: { control: TermControl }): ReactNode {
  const { t } = useTranslation('terms', { keyPrefix: 'modelCodes' });
  const language = useLanguage();
  const makerOptions = useMakerOptions();
  const modelCodes = useFieldArray({ control, name: 'modelCodes' });

  return (
    <>
      <SelectField
        control={control}
        name="bikeMaker"
        label={LISTING_FIELD_LABELS.bikeMaker[language]}
        options={makerOptions}
      />
      {modelCodes.fields.map((field, index) => (
        <Group key={field.id} gap="xs" align="flex-start" wrap="nowrap">
          <TextField control={control} name={`modelCodes.${index}.code`} label={t('code')} />
          <TextField
            control={control}
            name={`modelCodes.${index}.yearFrom`}
            label={LISTING_FIELD_LABELS.yearFrom[language]}
            inputMode="numeric"
          />
          <TextField
            control={control}
            name={`modelCodes.${index}.yearTo`}
            label={LISTING_FIELD_LABELS.yearTo[language]}
            inputMode="numeric"
          />
          <CloseButton mt={36} aria-label={t('remove')} onClick={() => modelCodes.remove(index)} />
        </Group>
      ))}
      <Button
        variant="light"
        w="fit-content"
        onClick={() => modelCodes.append({ code: '', yearFrom: '', yearTo: '' })}
      >
        {t('add')}
      </Button>
    </>
  );
}
