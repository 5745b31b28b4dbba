import {
  type TraderApplication,
  type TraderDocument,
  traderRoutes,
} from '@gareichi/core/api/traderRoutes';
import { PHOTO_MIME_TYPES } from '@gareichi/core/media/photoLimits';
import { MAX_DOCUMENT_COUNT, MAX_DOCUMENT_MEGABYTES } from '@gareichi/core/traders/documentLimits';
import {
  getRegistrationKind,
  normalizeRegistrationNo,
} from '@gareichi/core/traders/registrationNumber';
import { traderApplicationInputSchema } from '@gareichi/core/traders/traderApplication';
import { Button, CloseButton, Group, Input, Stack } from '@mantine/core';
import { FileUp } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { FormProvider, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { createUploadInput } from '../../api/files';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { TextField } from '../../components/form/fields';
import { FileDropzone } from '../../components/form/FileDropzone';
import { Form } from '../../components/form/Form';
import { PrefectureField } from '../../components/form/PrefectureField';
import { Section } from '../../components/Section';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useFileUploads } from '../../hooks/useFileUploads';
import { showFormError, useZodForm } from '../../hooks/useZodForm';
import { ContactFields } from './ContactFields';
import { DocumentButton } from './DocumentButton';

function uploadDocument(file: File): Promise<TraderDocument> {
  return api.call(
    traderRoutes.uploadDocument,
    createUploadInput(traderRoutes.uploadDocument, file),
  );
}

export function ApplicationForm({
  rejectedApplication,
}: {
  rejectedApplication?: TraderApplication;
}): ReactNode {
  const { t } = useTranslation('application');
  const [documents, setDocuments] = useState(rejectedApplication?.documents ?? []);
  const form = useZodForm(traderApplicationInputSchema, {
    registrationNo: '',
    ...rejectedApplication,
    documentIds: documents.map(document => document.id),
  });
  const { control } = form;
  const documentIds = useController({ control, name: 'documentIds' });
  const registrationNo = normalizeRegistrationNo(useWatch({ control, name: 'registrationNo' }));

  function updateDocuments(nextDocuments: TraderDocument[]): void {
    setDocuments(nextDocuments);
    documentIds.field.onChange(nextDocuments.map(document => document.id));
  }

  const uploads = useFileUploads(uploadDocument, added =>
    updateDocuments([...documents, ...added]),
  );
  const submission = useApiMutation(traderRoutes.submitApplication, {
    onError: error => showFormError(form, error),
  });

  return (
    <Form onSubmit={form.handleSubmit(body => submission.mutate({ body }))}>
      <Stack gap="lg">
        <Section title={t('business.title')} description={t('business.description')}>
          <TextField
            control={control}
            name="businessName"
            label={t('fields.businessName')}
            autoComplete="organization"
          />
          <TextField
            control={control}
            name="registrationNo"
            label={t('fields.registrationNo')}
            description={t('fields.registrationNoHint')}
          />
          {getRegistrationKind(registrationNo) === 'dealer_license' && (
            <PrefectureField
              control={control}
              name="licensePrefecture"
              label={t('fields.licensePrefecture')}
            />
          )}
          <FormProvider {...form}>
            <ContactFields />
          </FormProvider>
        </Section>

        <Section title={t('documents.title')} description={t('documents.description')}>
          <FileDropzone
            icon={FileUp}
            label={t('documents.add')}
            hint={t('documents.hint', {
              maxCount: MAX_DOCUMENT_COUNT,
              maxMegabytes: MAX_DOCUMENT_MEGABYTES,
            })}
            suggestedTypes={['application/pdf', ...PHOTO_MIME_TYPES]}
            isLoading={uploads.isPending}
            onDrop={files => uploads.mutate(files)}
          />
          {documents.map(document => (
            <Group key={document.id} gap="xs" wrap="nowrap">
              <DocumentButton document={document} />
              <CloseButton
                aria-label={t('documents.remove', { fileName: document.fileName })}
                onClick={() => updateDocuments(documents.filter(other => other !== document))}
              />
            </Group>
          ))}
          {documentIds.fieldState.error && (
            <Input.Error role="alert">{documentIds.fieldState.error.message}</Input.Error>
          )}
        </Section>

        <Button
          type="submit"
          size="md"
          w={{ xs: 'fit-content' }}
          disabled={uploads.isPending}
          loading={submission.isPending}
        >
          {t(rejectedApplication ? 'resubmit' : 'submit')}
        </Button>
      </Stack>
      {form.formState.isDirty && !submission.isSuccess && <DiscardGuard />}
    </Form>
  );
}
