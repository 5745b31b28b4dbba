import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import { Alert, AppShell, Box, Burger, ScrollArea } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, Outlet, ScrollRestoration, useLocation } from 'react-router';
import { useIsSignedIn } from '../api/session';
import { QueryView } from '../components/feedback/QueryView';
import { useApiQuery } from '../hooks/useApiQuery';
import { Header } from './Header';
import { Navigation } from './Navigation';

export function MemberLayout(): ReactNode {
  const { t } = useTranslation();
  const { pathname } = useLocation();
  const isSignedIn = useIsSignedIn();
  const meQuery = useApiQuery(profileRoutes.getMe, {}, { enabled: isSignedIn });
  const [isMenuOpen, menu] = useDisclosure();

  if (!isSignedIn) {
    return <Navigate to="/sign-in" state={{ returnPath: pathname }} replace />;
  }
  return (
    <AppShell
      header={{ height: 60 }}
      navbar={{ width: 232, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 'md', sm: 'xl' }}
    >
      <AppShell.Header>
        <Header
          menuButton={
            <Burger
              aria-label={t('navigation.menu')}
              opened={isMenuOpen}
              onClick={menu.toggle}
              hiddenFrom="sm"
              size="sm"
            />
          }
        />
      </AppShell.Header>
      <AppShell.Navbar>
        <ScrollArea>
          {meQuery.data && <Navigation user={meQuery.data} onNavigate={menu.close} />}
        </ScrollArea>
      </AppShell.Navbar>
      <AppShell.Main>
        <Box maw={1120} mx="auto">
          {meQuery.data?.suspended && (
            <Alert color="red" mb="lg">
              {t('access.suspended')}
            </Alert>
          )}
          <QueryView query={meQuery}>{user => <Outlet context={user} />}</QueryView>
        </Box>
      </AppShell.Main>
      <ScrollRestoration />
    </AppShell>
  );
}
