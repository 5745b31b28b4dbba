import { Flex, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';

export interface Detail {
  label: string;
  value: ReactNode;
}

/** Label and value pairs. A pair whose value is `null` is left out. */
export function DetailList({ details }: { details: Detail[] }): ReactNode {
  return (
    <Stack component="dl" gap="xs" m={0}>
      {details
        .filter(({ value }) => value !== null)
        .map(({ label, value }) => (
          <Flex key={label} columnGap="md" direction={{ base: 'column', xs: 'row' }}>
            <Text component="dt" size="sm" c="dimmed" w={{ xs: 168 }} flex="none">
              {label}
            </Text>
            <Text component="dd" size="sm" className="user-text">
              {value}
            </Text>
          </Flex>
        ))}
    </Stack>
  );
}
