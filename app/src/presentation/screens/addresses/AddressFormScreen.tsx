import { addressInputSchema, type AddressInput } from '@gareichi/core/accounts/addressInput';
import { formatPhoneNumber } from '@gareichi/core/accounts/phoneNumbers';
import { addressRoutes, type Address } from '@gareichi/core/api/addressRoutes';
import { getPrefectureOptions } from '@gareichi/core/geography/prefectures';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/feedback/Notice';
import {
  FormDropdownField,
  FormMaskedField,
  FormTextField,
} from '../../components/form/formFields';
import { QueryFallbackScreen } from '../../components/layout/QueryFallbackScreen';
import { Screen } from '../../components/layout/Screen';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useConfirm } from '../../hooks/useConfirm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormErrorHandler } from '../../hooks/useFormErrorHandler';
import { useLanguage } from '../../hooks/useLanguage';
import { useZodForm } from '../../hooks/useZodForm';
import type { StackScreenProps } from '../../navigation/types';
import { usePostalCodeAutofill } from './usePostalCodeAutofill';

const EMPTY_ADDRESS = { name: '', postalCode: '', line1: '', line2: '', phone: '' };

export function AddressFormScreen({ route }: StackScreenProps<'AddressForm'>): ReactElement {
  const { t } = useTranslation('addresses');
  const addressId = route.params?.addressId;
  const isEditing = addressId !== undefined;
  const addresses = useApiQuery(addressRoutes.listAddresses, {}, { enabled: isEditing });

  if (isEditing && addresses.data === undefined) {
    return <QueryFallbackScreen title={t('edit')} query={addresses} />;
  }
  return <AddressForm address={addresses.data?.items.find(({ id }) => id === addressId)} />;
}

/** Edits `address`, or adds a new one without it. */
function AddressForm({ address }: { address: Address | undefined }): ReactElement {
  const { t } = useTranslation(['addresses', 'common']);
  const language = useLanguage();
  const requestConfirmation = useConfirm();
  const form = useZodForm(addressInputSchema, {
    defaultValues: address
      ? { ...address, phone: formatPhoneNumber(address.phone) }
      : EMPTY_ADDRESS,
  });
  const { control } = form;
  const { isUnknownPostalCode, suggestedLine1 } = usePostalCodeAutofill(form);
  const mutationOptions = {
    invalidates: [addressRoutes.listAddresses],
    onSuccess: useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0),
    onError: useFormErrorHandler(form),
  };
  const createAddress = useApiMutation(addressRoutes.createAddress, mutationOptions);
  const updateAddress = useApiMutation(addressRoutes.updateAddress, mutationOptions);

  function confirmMissingNumber(): Promise<boolean> {
    return requestConfirmation({
      title: t('missingNumber.title'),
      message: t('missingNumber.message'),
      confirmLabel: t('missingNumber.confirm'),
      cancelLabel: t('missingNumber.cancel'),
    });
  }

  async function saveAddress(body: AddressInput): Promise<void> {
    if (body.line1 === suggestedLine1 && !(await confirmMissingNumber())) {
      return;
    }
    if (address) {
      updateAddress.mutate({ params: { id: address.id }, body });
    } else {
      createAddress.mutate({ body });
    }
  }

  return (
    <Screen
      title={t(address ? 'edit' : 'add')}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={createAddress.isPending || updateAddress.isPending}
          onPress={() => void form.handleSubmit(saveAddress)()}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('examples.name')}
        autoComplete="name"
      />
      <FormMaskedField
        control={control}
        name="postalCode"
        label={t('fields.postalCode')}
        placeholder={t('examples.postalCode')}
        hint={t(isUnknownPostalCode ? 'hints.unknownPostalCode' : 'hints.postalCode')}
        prefix="〒"
        pattern="999-9999"
        autoComplete="postal-code"
      />
      <FormDropdownField
        control={control}
        name="prefecture"
        label={t('fields.prefecture')}
        options={getPrefectureOptions(language)}
      />
      <FormTextField
        control={control}
        name="line1"
        label={t('fields.line1')}
        placeholder={t('examples.line1')}
        hint={t('hints.line1')}
        autoComplete="address-line1"
      />
      <FormTextField
        control={control}
        name="line2"
        label={t('fields.line2')}
        placeholder={t('examples.line2')}
        isOptional
        autoComplete="address-line2"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        placeholder={t('examples.phone')}
        hint={t('hints.phone')}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <Notice tone="neutral" icon={Lock} message={t('privacyNote')} />
    </Screen>
  );
}
