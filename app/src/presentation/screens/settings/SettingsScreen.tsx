import FileText from 'lucide-react-native/icons/file-text';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_SETTINGS, THEME_SETTINGS } from '../../../domain/settings/settings';
import { MenuRow } from '../../components/common/MenuRow';
import { QueryView } from '../../components/feedback/QueryView';
import { ChoicePills } from '../../components/form/ChoicePills';
import { Screen } from '../../components/layout/Screen';
import { Column } from '../../components/layout/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirm } from '../../hooks/useConfirm';
import { useMe } from '../../hooks/useMe';
import { useToast } from '../../hooks/useToast';
import { useUserId } from '../../hooks/useUserId';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { signOut } from '../../redux/sessionThunks';
import { selectLanguageSetting, selectThemeSetting } from '../../redux/settingsSlice';
import { changeLanguage, changeTheme } from '../../redux/settingsThunks';
import { createStyles } from '../../theme/createStyles';
import { useOperatorPages } from '../auth/useOperatorPages';
import { AccountSection, NotificationSection } from './memberSections';
import { SettingsSection } from './SettingsSection';

/** Guests see the display settings and the operator's pages only. */
export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const isSignedIn = useUserId() !== null;
  const me = useMe();

  return (
    <Screen title={t('title')} background="surface">
      {isSignedIn && (
        <QueryView query={me}>
          {user => (
            <>
              <AccountSection me={user} />
              <NotificationSection me={user} />
            </>
          )}
        </QueryView>
      )}
      <DisplaySection />
      <AboutSection isTrader={me.data?.type === 'trader'} />
      {isSignedIn && <SessionSection />}
    </Screen>
  );
}

function DisplaySection(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const languageSetting = useAppSelector(selectLanguageSetting);
  const themeSetting = useAppSelector(selectThemeSetting);

  return (
    <SettingsSection title={t('sections.display')}>
      <Column gap="md" style={styles.choices}>
        <ChoicePills
          label={t('language.label')}
          options={LANGUAGE_SETTINGS.map(value => ({ value, label: t(`language.${value}`) }))}
          value={languageSetting}
          onChange={setting => dispatch(changeLanguage(setting))}
        />
        <ChoicePills
          label={t('theme.label')}
          options={THEME_SETTINGS.map(value => ({ value, label: t(`theme.${value}`) }))}
          value={themeSetting}
          onChange={setting => dispatch(changeTheme(setting))}
        />
      </Column>
    </SettingsSection>
  );
}

function AboutSection({ isTrader }: { isTrader: boolean }): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const { openLegalPage, openTraderRegistration } = useOperatorPages();

  return (
    <SettingsSection title={t('sections.about')}>
      <MenuRow
        icon={FileText}
        label={t('auth:legal.terms')}
        onPress={() => openLegalPage('terms')}
      />
      <MenuRow
        icon={ShieldCheck}
        label={t('auth:legal.privacy')}
        onPress={() => openLegalPage('privacy')}
      />
      {!isTrader && (
        <MenuRow icon={Store} label={t('auth:registerAsTrader')} onPress={openTraderRegistration} />
      )}
    </SettingsSection>
  );
}

function SessionSection(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.confirmTitle'),
      message: t('signOut.confirmMessage'),
      confirmLabel: t('signOut.label'),
    });
    if (isConfirmed) {
      await dispatch(signOut());
      navigation.popToTop();
      showToast({ message: t('signOut.done') });
    }
  }

  return (
    <SettingsSection>
      <MenuRow icon={LogOut} label={t('signOut.label')} onPress={() => void confirmSignOut()} />
      <MenuRow
        icon={UserRoundX}
        label={t('deletion.title')}
        variant="danger"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsSection>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  choices: { paddingVertical: spacing.md },
}));
