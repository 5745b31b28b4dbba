import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'react-router';

/** A link between sign-in pages, which passes on the page to return to. */
export function AuthLink({ to, children }: { to: string; children: string }): ReactNode {
  const state: unknown = useLocation().state;
  return (
    <Anchor component={Link} to={to} state={state} size="sm" fw={700} ta="center" py="sm">
      {children}
    </Anchor>
  );
}
