import type { Photo } from '@gareichi/core/api/mediaRoutes';
import { Avatar, Group, Text } from '@mantine/core';
import { ImageOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { TextLink } from './TextLink';

interface ItemLabelProps {
  name: string;
  photo: Photo | null;
  caption?: string | null;
  to?: string;
}

/** An item's thumbnail and name, as a table cell shows them. */
export function ItemLabel({ name, photo, caption, to }: ItemLabelProps): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap">
      <Avatar src={photo?.thumbnailUrl} alt="" size={48} radius="sm">
        <ImageOff size={18} aria-hidden />
      </Avatar>
      <div>
        {to ? (
          <TextLink to={to}>{name}</TextLink>
        ) : (
          <Text size="sm" fw={700}>
            {name}
          </Text>
        )}
        {caption && (
          <Text size="xs" c="dimmed">
            {caption}
          </Text>
        )}
      </div>
    </Group>
  );
}
