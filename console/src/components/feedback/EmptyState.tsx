import { Stack, Text, ThemeIcon, Title } from '@mantine/core';
import { Inbox, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

export interface EmptyStateProps {
  title: string;
  hint?: string;
  icon?: LucideIcon;
  action?: ReactNode;
  /** Set when the state replaces a whole page, and so supplies its main heading. */
  isPageHeading?: boolean;
}

export function EmptyState({
  title,
  hint,
  icon: Icon = Inbox,
  action,
  isPageHeading = false,
}: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" gap="xs" py={48} px="md" ta="center">
      <ThemeIcon variant="light" size={56} radius="xl">
        <Icon aria-hidden />
      </ThemeIcon>
      <Title order={isPageHeading ? 1 : 2} size="h2">
        {title}
      </Title>
      {hint && (
        <Text c="dimmed" maw={440}>
          {hint}
        </Text>
      )}
      {action}
    </Stack>
  );
}
