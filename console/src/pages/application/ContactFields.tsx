import type { traderContactInputSchema } from '@gareichi/core/traders/traderApplication';
import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { TextAreaField, TextField } from '../../components/form/fields';
import { PrefectureField } from '../../components/form/PrefectureField';

export function ContactFields(): ReactNode {
  const { t } = useTranslation('application', { keyPrefix: 'fields' });
  const { control } = useFormContext<z.input<typeof traderContactInputSchema>>();

  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextField
          control={control}
          name="representativeName"
          label={t('representativeName')}
          autoComplete="name"
        />
        <TextField
          control={control}
          name="phone"
          label={t('phone')}
          type="tel"
          autoComplete="tel"
        />
        <TextField
          control={control}
          name="postalCode"
          label={t('postalCode')}
          inputMode="numeric"
          autoComplete="postal-code"
        />
        <PrefectureField control={control} name="prefecture" label={t('prefecture')} />
        <TextField control={control} name="line1" label={t('line1')} />
        <TextField control={control} name="line2" label={t('line2')} isOptional />
      </SimpleGrid>
      <TextAreaField
        control={control}
        name="returnPolicy"
        label={t('returnPolicy')}
        description={t('returnPolicyHint')}
      />
    </>
  );
}
