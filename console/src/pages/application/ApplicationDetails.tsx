import type { TraderApplication } from '@gareichi/core/api/traderRoutes';
import { DISCLOSURE_TITLE, listDisclosureItems } from '@gareichi/core/traders/disclosure';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailList } from '../../components/DetailList';
import { Section } from '../../components/Section';
import { useLanguage } from '../../hooks/useLanguage';
import { DocumentButton } from './DocumentButton';

export function ApplicationDetails({
  application,
  editButton,
}: {
  application: TraderApplication;
  editButton?: ReactNode;
}): ReactNode {
  const { t } = useTranslation('application');
  const language = useLanguage();

  return (
    <>
      <Section title={DISCLOSURE_TITLE[language]} actions={editButton}>
        <DetailList details={listDisclosureItems(application, language)} />
      </Section>
      <Section title={t('documents.title')}>
        <Group gap="xs">
          {application.documents.map(document => (
            <DocumentButton key={document.id} document={document} />
          ))}
        </Group>
      </Section>
    </>
  );
}
