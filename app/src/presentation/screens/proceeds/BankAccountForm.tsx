import { ACCOUNT_TYPE_LABELS } from '@gareichi/core/bank/accountTypes';
import {
  bankAccountFormSchema,
  type BankAccountFormValues,
  type DirectoryChoice,
  EMPTY_BANK_ACCOUNT_FORM,
  formatDirectoryChoice,
  getFormLayout,
  previewHolderKana,
} from '@gareichi/core/bank/bankAccountForm';
import type { BankAccountInput } from '@gareichi/core/bank/bankAccountInput';
import { toOptions } from '@gareichi/core/i18n/options';
import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import {
  FormChoicePills,
  FormMaskedField,
  FormTextField,
  useBoundField,
} from '../../components/form/formFields';
import { PickerField } from '../../components/form/PickerField';
import { Sheet } from '../../components/layout/Sheet';
import { Column } from '../../components/layout/Stack';
import { useLanguage } from '../../hooks/useLanguage';
import { useZodForm } from '../../hooks/useZodForm';
import { BankSearch, BranchSearch } from './DirectorySearch';

type BankAccountFormState = UseFormReturn<BankAccountFormValues, unknown, BankAccountInput>;

/** The state of a `BankAccountForm`. Its `handleSubmit` yields a `BankAccountInput`. */
export function useBankAccountForm(): BankAccountFormState {
  return useZodForm(bankAccountFormSchema, {
    defaultValues: EMPTY_BANK_ACCOUNT_FORM,
    mode: 'onTouched',
  });
}

/** The fields of a Japanese bank account. The enclosing screen submits `form`. */
export function BankAccountForm({ form }: { form: BankAccountFormState }): ReactElement {
  const { t } = useTranslation('bank');
  const language = useLanguage();
  const { control } = form;
  const { ref: bankRef, ...bankField } = useBoundField({ control, name: 'bankCode' });
  const { ref: branchRef, ...branchField } = useBoundField({ control, name: 'branchCode' });
  const [layout, typedHolder] = useWatch({ control, name: ['layout', 'holderKana'] });
  const [bank, setBank] = useState<DirectoryChoice>();
  const [branch, setBranch] = useState<DirectoryChoice>();
  const [isBankSheetOpen, setIsBankSheetOpen] = useState(false);
  const [isBranchSheetOpen, setIsBranchSheetOpen] = useState(false);
  const holderKana = previewHolderKana(typedHolder);

  function selectBank(choice: DirectoryChoice): void {
    if (choice.code !== bank?.code) {
      form.setValue('layout', getFormLayout(choice.code));
      form.setValue('branchCode', '');
      setBranch(undefined);
    }
    bankField.onChange(choice.code);
    setBank(choice);
    setIsBankSheetOpen(false);
  }

  function selectBranch(choice: DirectoryChoice): void {
    branchField.onChange(choice.code);
    setBranch(choice);
    setIsBranchSheetOpen(false);
  }

  return (
    <Column gap="field">
      <PickerField
        ref={bankRef}
        label={t('bank')}
        value={bank && formatDirectoryChoice(bank)}
        error={bankField.error}
        onPress={() => setIsBankSheetOpen(true)}
      />
      {layout === 'standard' && (
        <>
          <PickerField
            ref={branchRef}
            label={t('branch')}
            value={branch && formatDirectoryChoice(branch)}
            placeholder={bank ? undefined : t('chooseBankFirst')}
            error={branchField.error}
            onPress={() => (bank ? setIsBranchSheetOpen(true) : setIsBankSheetOpen(true))}
          />
          {(bank?.name === null || branch?.name === null) && (
            <Notice tone="warning" message={t('unlistedCode')} />
          )}
          <FormChoicePills
            control={control}
            name="accountType"
            label={t('accountType')}
            options={toOptions(ACCOUNT_TYPE_LABELS, language)}
          />
          <FormMaskedField
            control={control}
            name="accountNo"
            label={t('accountNo')}
            hint={t('accountNoHint')}
            pattern="9999999"
          />
        </>
      )}
      {layout === 'japan_post' && (
        <>
          <FormMaskedField
            control={control}
            name="passbookSymbol"
            label={t('passbookSymbol')}
            hint={t('passbookSymbolHint')}
            pattern="99999"
          />
          <FormMaskedField
            control={control}
            name="passbookNumber"
            label={t('passbookNumber')}
            hint={t('passbookNumberHint')}
            pattern="99999999"
          />
        </>
      )}
      <FormTextField
        control={control}
        name="holderKana"
        label={t('holder')}
        placeholder={t('holderExample')}
        hint={holderKana ? t('holderPreview', { holderKana }) : t('holderHint')}
        autoCapitalize="characters"
      />

      <Sheet
        isOpen={isBankSheetOpen}
        onClose={() => setIsBankSheetOpen(false)}
        title={t('bank')}
        size="list"
      >
        <BankSearch selectedCode={bank?.code} onSelect={selectBank} />
      </Sheet>
      {bank && (
        <Sheet
          isOpen={isBranchSheetOpen}
          onClose={() => setIsBranchSheetOpen(false)}
          title={formatDirectoryChoice(bank)}
          size="list"
        >
          <BranchSearch bankCode={bank.code} selectedCode={branch?.code} onSelect={selectBranch} />
        </Sheet>
      )}
    </Column>
  );
}
