import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyState } from './EmptyState';

/** What a guest sees in place of content that needs an account. */
export function SignInPrompt({ hint }: { hint?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={UserRound}
      title={t('session.requiredTitle')}
      hint={hint ?? t('session.requiredHint')}
      action={{ label: t('session.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
