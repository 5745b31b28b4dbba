import { Box, Card, Container } from '@mantine/core';
import type { ReactNode } from 'react';
import { Navigate, Outlet, useLocation } from 'react-router';
import { z } from 'zod';
import { useIsSignedIn } from '../api/session';
import { Header } from './Header';

const redirectStateSchema = z.object({ returnPath: z.string() }).catch({ returnPath: '/' });

/** Frames the sign-in pages, and returns to the requested page once the user is signed in. */
export function GuestLayout(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const { returnPath } = redirectStateSchema.parse(useLocation().state);

  if (isSignedIn) {
    return <Navigate to={returnPath} replace />;
  }
  return (
    <Box mih="100dvh" bg="var(--color-surface)">
      <Box component="header" bg="var(--mantine-color-body)">
        <Header />
      </Box>
      <Container component="main" size={460} py={{ base: 'lg', sm: 64 }}>
        <Card p={{ base: 'lg', sm: 'xl' }}>
          <Outlet />
        </Card>
      </Container>
    </Box>
  );
}
