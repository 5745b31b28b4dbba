import { Badge, Group, SegmentedControl, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';

const LANGUAGE_OPTIONS = [
  { value: 'ja', label: '日本語' },
  { value: 'en', label: 'EN' },
];

export function Header({ menuButton }: { menuButton?: ReactNode }): ReactNode {
  const { t, i18n } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Group h={60} px="md" gap="xs" wrap="nowrap">
      {menuButton}
      <div className="logo-mark" />
      <Text fw={700} size="lg" truncate>
        {t('appName')}
      </Text>
      <Text c="dimmed" size="sm" visibleFrom="xs">
        {t('consoleName')}
      </Text>
      {!isOnline && (
        <Badge role="status" color="yellow">
          {t('offline.title')}
        </Badge>
      )}
      <SegmentedControl
        aria-label={t('language')}
        ml="auto"
        flex="none"
        radius="xl"
        data={LANGUAGE_OPTIONS}
        value={i18n.language}
        onChange={language => void i18n.changeLanguage(language)}
      />
    </Group>
  );
}
