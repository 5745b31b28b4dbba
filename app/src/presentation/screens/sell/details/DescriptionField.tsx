import { MAX_DESCRIPTION_LENGTH } from '@gareichi/core/listings/listingRules';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDescriptionOutline } from '../../../../domain/drafts/descriptionOutlines';
import { Chip } from '../../../components/common/Chip';
import { TextField } from '../../../components/form/TextField';
import { Column, Row } from '../../../components/layout/Stack';
import { useLanguage } from '../../../hooks/useLanguage';
import type { DraftForm } from './useDraftForm';

export function DescriptionField({ form }: { form: DraftForm }): ReactElement {
  const { t } = useTranslation(['sell', 'listing']);
  const language = useLanguage();
  const { fields, setFields, bindTextField } = form;
  const outline = getDescriptionOutline(fields.categoryId ?? 'other', language);
  const hasOutline = outline.some(heading => fields.description.includes(heading));

  function appendOutline(): void {
    const lines = fields.description === '' ? outline : [fields.description, ...outline];
    setFields({ description: lines.join('\n') });
  }

  return (
    <Column gap="xs">
      <TextField
        {...bindTextField('description')}
        multiline
        isOptional
        label={t('listing:fields.description')}
        placeholder={t('details.descriptionPlaceholder')}
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
      {!hasOutline && (
        <Row>
          <Chip icon={ListPlus} label={t('details.insertOutline')} onPress={appendOutline} />
        </Row>
      )}
    </Column>
  );
}
