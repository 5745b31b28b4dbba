import {
  postalCodeSchema,
  type AddressInput,
  type addressInputSchema,
} from '@gareichi/core/accounts/addressInput';
import { addressRoutes } from '@gareichi/core/api/addressRoutes';
import { hasReasonCode } from '@gareichi/core/client/apiError';
import { useEffect, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useApiQuery } from '../../hooks/useApiQuery';

type AddressForm = UseFormReturn<z.input<typeof addressInputSchema>, unknown, AddressInput>;

interface PostalCodeAutofill {
  isUnknownPostalCode: boolean;
  /** The city and town of the typed postal code, which lack a house number. */
  suggestedLine1: string | undefined;
}

/** Fills in the prefecture and the city of a newly typed postal code. Typed text is never replaced. */
export function usePostalCodeAutofill(form: AddressForm): PostalCodeAutofill {
  const { control, formState, getValues, setValue } = form;
  const postalCode = useWatch({ control, name: 'postalCode' });
  const isChanged = postalCode !== formState.defaultValues?.postalCode;
  const { data: area, error } = useApiQuery(
    addressRoutes.lookUpPostalCode,
    { params: { postalCode } },
    { enabled: isChanged && postalCodeSchema.safeParse(postalCode).success },
  );
  const filledLine1Ref = useRef('');

  useEffect(() => {
    if (area === undefined) {
      return;
    }
    setValue('prefecture', area.prefecture, { shouldValidate: true });
    if (['', filledLine1Ref.current].includes(getValues('line1'))) {
      setValue('line1', area.line1, { shouldValidate: area.line1 !== '' });
      filledLine1Ref.current = area.line1;
    }
  }, [area, getValues, setValue]);

  return { isUnknownPostalCode: hasReasonCode(error, 'not_found'), suggestedLine1: area?.line1 };
}
