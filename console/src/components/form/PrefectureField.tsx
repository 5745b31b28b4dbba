import { getPrefectureOptions } from '@gareichi/core/geography/prefectures';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useLanguage } from '../../hooks/useLanguage';
import { type FieldProps, SelectField } from './fields';

export function PrefectureField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const language = useLanguage();
  const options = getPrefectureOptions(language);
  return <SelectField {...props} options={options} />;
}
