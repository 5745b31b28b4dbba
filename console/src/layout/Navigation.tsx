import type { CurrentUser } from '@gareichi/core/api/userSchemas';
import { NavLink, Stack, Text } from '@mantine/core';
import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink as RouterNavLink } from 'react-router';
import { signOut } from '../api/client';
import { useLanguage } from '../hooks/useLanguage';
import { PAGES } from '../pages';
import { canOpenSection, SECTIONS } from './consolePage';

export function Navigation({
  user,
  onNavigate,
}: {
  user: CurrentUser;
  onNavigate: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Stack p="sm" gap="sm">
      {SECTIONS.filter(section => canOpenSection(user, section)).map(section => (
        <div key={section}>
          <Text size="xs" fw={700} c="var(--color-label)" px="sm" py={4}>
            {t(`navigation.${section}`)}
          </Text>
          {PAGES.filter(page => page.section === section).map(
            ({ path, link }) =>
              link && (
                <NavLink
                  key={path}
                  component={RouterNavLink}
                  to={path}
                  label={link[language]}
                  leftSection={<link.icon size={18} aria-hidden />}
                  bdrs="sm"
                  onClick={onNavigate}
                />
              ),
          )}
        </div>
      ))}
      <NavLink
        component="button"
        label={t('actions.signOut')}
        description={user.email ?? user.nickname}
        leftSection={<LogOut size={18} aria-hidden />}
        bdrs="sm"
        onClick={() => void signOut()}
      />
    </Stack>
  );
}
