import type { PublicUser } from '@gareichi/core/api/userSchemas';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../common/StatusPill';

export function MemberTypePill({ type }: Pick<PublicUser, 'type'>): ReactElement {
  const { t } = useTranslation('member');
  return type === 'trader' ? (
    <StatusPill tone="info" icon={BadgeCheck} label={t('types.trader')} />
  ) : (
    <StatusPill tone="neutral" label={t('types.private')} />
  );
}
