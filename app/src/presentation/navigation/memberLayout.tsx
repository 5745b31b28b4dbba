import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../components/feedback/SignInPrompt';
import { Screen } from '../components/layout/Screen';
import { useUserId } from '../hooks/useUserId';

function MemberGate({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const userId = useUserId();
  if (userId === null) {
    return (
      <Screen title={t('appName')}>
        <SignInPrompt />
      </Screen>
    );
  }
  // The key discards one member's screen state when another signs in.
  return <Fragment key={userId}>{children}</Fragment>;
}

/** The `layout` of a screen that needs an account. A guest sees a sign-in prompt instead. */
export function renderMemberLayout({ children }: { children: ReactElement }): ReactElement {
  return <MemberGate>{children}</MemberGate>;
}
