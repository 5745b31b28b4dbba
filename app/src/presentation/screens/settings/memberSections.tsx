import { formatPhoneNumber } from '@gareichi/core/accounts/phoneNumbers';
import { profileRoutes } from '@gareichi/core/api/profileRoutes';
import type { CurrentUser } from '@gareichi/core/api/userSchemas';
import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/common/MenuRow';
import { SwitchRow } from '../../components/form/SwitchRow';
import { useApiCache } from '../../hooks/useApiCache';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDevice } from '../../hooks/useServices';
import { useErrorToast } from '../../hooks/useToast';
import { SettingsSection } from './SettingsSection';

export function AccountSection({ me }: { me: CurrentUser }): ReactElement {
  const { t } = useTranslation(['settings', 'profile', 'addresses', 'blocks']);
  const navigation = useAppNavigation();
  const { email, isEmailVerified, hasPassword } = me;

  return (
    <SettingsSection title={t('sections.account')}>
      <MenuRow
        icon={UserRound}
        label={t('profile:title')}
        description={
          me.phone === null ? me.nickname : `${me.nickname} · ${formatPhoneNumber(me.phone)}`
        }
        onPress={() => navigation.navigate('Profile')}
      />
      <MenuRow
        icon={Mail}
        label={t(email === null || isEmailVerified ? 'email.title' : 'email.unconfirmedTitle')}
        description={email ?? t('email.missing')}
        onPress={() => navigation.navigate('Email')}
      />
      {!hasPassword && email !== null && (
        <MenuRow
          icon={Lock}
          label={t('password.create')}
          onPress={() => navigation.navigate('PasswordReset', { email })}
        />
      )}
      {hasPassword && (
        <MenuRow
          icon={Lock}
          label={t('password.title')}
          onPress={() => navigation.navigate('PasswordChange')}
        />
      )}
      <MenuRow
        icon={MapPin}
        label={t('addresses:title')}
        onPress={() => navigation.navigate('Addresses')}
      />
      <MenuRow
        icon={Ban}
        label={t('blocks:title')}
        onPress={() => navigation.navigate('BlockedMembers')}
      />
    </SettingsSection>
  );
}

export function NotificationSection({ me }: { me: CurrentUser }): ReactElement {
  const { t } = useTranslation('settings');
  const { pushGateway, openSystemSettings } = useDevice();
  const cache = useApiCache();
  const updateMe = useApiMutation(profileRoutes.updateMe, {
    onSuccess: user => cache.setData(profileRoutes.getMe, {}, user),
    onError: useErrorToast(),
  });
  const pendingValue = updateMe.isPending
    ? updateMe.variables.body?.receivesActivityMail
    : undefined;

  return (
    <SettingsSection title={t('sections.notifications')}>
      <SwitchRow
        label={t('activityMail')}
        description={t('activityMailHint')}
        value={pendingValue ?? me.receivesActivityMail}
        onChange={receivesActivityMail => updateMe.mutate({ body: { receivesActivityMail } })}
      />
      {pushGateway && (
        <MenuRow
          label={t('pushNotifications')}
          description={t('pushNotificationsHint')}
          onPress={() => void openSystemSettings()}
        />
      )}
    </SettingsSection>
  );
}
