import { Stack, Text } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface FileDropzoneProps {
  icon: LucideIcon;
  label: string;
  hint: string;
  /** Filters the file dialog only. Dropped files are judged by the server, which names the cause. */
  suggestedTypes: string[];
  isLoading?: boolean;
  onDrop: (files: File[]) => void;
}

export function FileDropzone({
  icon: Icon,
  label,
  hint,
  suggestedTypes,
  isLoading,
  onDrop,
}: FileDropzoneProps): ReactNode {
  return (
    <Dropzone
      onDrop={onDrop}
      loading={isLoading}
      useFsAccessApi={false}
      inputProps={{ 'aria-label': label, accept: suggestedTypes.join(',') }}
      radius="lg"
    >
      <Stack align="center" gap={4} py="md" ta="center">
        <Icon size={28} color="var(--mantine-color-blue-text)" aria-hidden />
        <Text fw={700}>{label}</Text>
        <Text size="sm" c="dimmed">
          {hint}
        </Text>
      </Stack>
    </Dropzone>
  );
}
