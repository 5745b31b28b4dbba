import { configRoutes } from '@gareichi/core/api/configRoutes';
import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';

export function ConsentNotice(): ReactNode {
  const { t } = useTranslation('auth');
  const config = useApiQuery(configRoutes.getConfig).data;

  return (
    <Text size="xs" c="dimmed">
      <Trans
        t={t}
        i18nKey="consent"
        components={{
          terms: <Anchor href={config?.termsUrl} target="_blank" inherit underline="always" />,
          privacy: <Anchor href={config?.privacyUrl} target="_blank" inherit underline="always" />,
        }}
      />
    </Text>
  );
}
