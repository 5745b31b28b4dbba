import { Anchor, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

interface PageProps {
  title: string;
  description?: string;
  /** Buttons beside the title. */
  actions?: ReactNode;
  /** The path of the list that a detail page belongs to. */
  backTo?: string;
  children: ReactNode;
}

export function Page({ title, description, actions, backTo, children }: PageProps): ReactNode {
  const { t } = useTranslation();
  useDocumentTitle(`${title} | ${t('appName')}`);

  return (
    <Stack gap="lg">
      {backTo && (
        <Anchor component={Link} to={backTo} size="sm" fw={700} w="fit-content">
          <Group component="span" gap={2}>
            <ChevronLeft size={16} aria-hidden />
            {t('actions.back')}
          </Group>
        </Anchor>
      )}
      <Group justify="space-between" align="flex-start">
        <Stack gap={4} flex="1 1 280px">
          <Title>{title}</Title>
          {description && (
            <Text c="dimmed" size="sm">
              {description}
            </Text>
          )}
        </Stack>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}
