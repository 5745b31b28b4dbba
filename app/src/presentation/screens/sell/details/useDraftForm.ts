import { listingFieldsSchema } from '@gareichi/core/listings/listingInput';
import { createParseOptions, toFieldErrors } from '@gareichi/core/validation/fieldErrors';
import { createRef, useCallback, useState, type Ref } from 'react';
import type { Draft, DraftFieldName, DraftFields } from '../../../../domain/drafts/draft';
import type { FieldHandle } from '../../../components/form/FieldFrame';
import { useLanguage } from '../../../hooks/useLanguage';
import { useEditDraft } from '../draftHooks';

/** The fields that can be invalid, from the top of the screen. */
const FIELD_ORDER: DraftFieldName[] = [
  'name',
  'categoryId',
  'bikeMaker',
  'bikeModel',
  'yearFrom',
  'yearTo',
  'partNumber',
  'condition',
  'price',
  'description',
  'shipFrom',
];
/** A number is invalid for most of the time it takes to type, so its error waits for blur. */
const NUMERIC_FIELDS: DraftFieldName[] = ['yearFrom', 'yearTo', 'price'];

type TextFieldName = 'name' | 'yearFrom' | 'yearTo' | 'partNumber' | 'price' | 'description';

export interface FieldBinding {
  ref: Ref<FieldHandle> | undefined;
  error: string | undefined;
}

interface TextFieldBinding extends FieldBinding {
  value: string;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onBlur: () => void;
}

export interface DraftForm {
  fields: DraftFields;
  /** Keeps its identity between renders, as each binding's `ref` does. */
  setFields: (fields: Partial<DraftFields>) => void;
  bindField: (name: DraftFieldName) => FieldBinding;
  bindTextField: (name: TextFieldName) => TextFieldBinding;
  /** Returns whether every field is valid. If not, shows each error and scrolls to the first. */
  validateFields: () => boolean;
}

/** Binds inputs directly to `draft`, so that the stored draft is the only copy of their values. */
export function useDraftForm({ id, fields }: Draft): DraftForm {
  const language = useLanguage();
  const editDraft = useEditDraft(id);
  const [fieldRefs] = useState(
    () => new Map(FIELD_ORDER.map(name => [name, createRef<FieldHandle>()])),
  );
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [activeFieldName, setActiveFieldName] = useState<DraftFieldName | null>(null);
  const { error } = listingFieldsSchema.safeParse(fields, createParseOptions(language));
  const errors = error ? toFieldErrors(error) : {};

  const setFields = useCallback(
    (changedFields: Partial<DraftFields>) =>
      editDraft({ type: 'setFields', fields: changedFields }),
    [editDraft],
  );

  function bindField(name: DraftFieldName): FieldBinding {
    const isPartialNumber = name === activeFieldName && NUMERIC_FIELDS.includes(name);
    const showsError = !isPartialNumber && (wasSubmitted || Boolean(fields[name]));
    return {
      ref: fieldRefs.get(name),
      error: showsError ? errors[name] : undefined,
    };
  }

  function bindTextField(name: TextFieldName): TextFieldBinding {
    return {
      ...bindField(name),
      value: fields[name],
      onChangeText(text) {
        setActiveFieldName(name);
        setFields({ [name]: text });
      },
      // Scrolling the field to the top keeps it, and the figures beneath it, above the keyboard.
      onFocus: () => fieldRefs.get(name)?.current?.focus(),
      onBlur: () => setActiveFieldName(null),
    };
  }

  function validateFields(): boolean {
    setWasSubmitted(true);
    setActiveFieldName(null);
    const firstInvalidName = FIELD_ORDER.find(name => name in errors);
    if (firstInvalidName) {
      fieldRefs.get(firstInvalidName)?.current?.focus();
    }
    return error === undefined;
  }

  return { fields, setFields, bindField, bindTextField, validateFields };
}
