import { notificationRoutes } from '@gareichi/core/api/notificationRoutes';
import { SECOND_MS } from '@gareichi/core/calendar/durations';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { SpringPressable } from '../components/common/SpringPressable';
import { useApiQuery } from '../hooks/useApiQuery';
import { useOpenSell } from '../hooks/useOpenSell';
import { createStyles } from '../theme/createStyles';
import type { TabParamList } from './types';

const UNREAD_POLL_INTERVAL_MS = 30 * SECOND_MS;
const MAX_BADGE_COUNT = 99;

interface TabState {
  isSelected: boolean;
  onPress: () => void;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openSell = useOpenSell();
  const unreadQuery = useApiQuery(
    notificationRoutes.getUnreadCount,
    {},
    { pollIntervalMs: UNREAD_POLL_INTERVAL_MS },
  );
  const unreadCount = unreadQuery.data?.unreadCount ?? 0;
  const unreadText = unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount);

  function getTabState(name: keyof TabParamList): TabState {
    const index = state.routeNames.indexOf(name);
    const isSelected = index === state.index;
    return {
      isSelected,
      onPress() {
        // A list on the selected tab listens for this event and scrolls to its top.
        navigation.emit({
          type: 'tabPress',
          target: state.routes[index]?.key,
          canPreventDefault: true,
        });
        if (!isSelected) {
          navigation.navigate(name, state.routes[index]?.params);
        }
      },
    };
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <TabButton icon={House} label={t('tabs.home')} {...getTabState('Home')} />
      <TabButton icon={Search} label={t('tabs.search')} {...getTabState('Search')} />
      <TabButton icon={CirclePlus} label={t('tabs.sell')} isSelected={false} onPress={openSell} />
      <TabButton
        icon={Bell}
        label={t('tabs.notifications')}
        accessibilityLabel={
          unreadCount > 0
            ? t('tabs.notificationsWithUnread', { unreadCount: unreadText })
            : undefined
        }
        badgeText={unreadCount > 0 ? unreadText : undefined}
        {...getTabState('Notifications')}
      />
      <TabButton icon={UserRound} label={t('tabs.myPage')} {...getTabState('MyPage')} />
    </View>
  );
}

interface TabButtonProps extends TabState {
  icon: LucideIcon;
  label: string;
  accessibilityLabel?: string;
  badgeText?: string;
}

function TabButton({
  icon,
  label,
  accessibilityLabel = label,
  badgeText,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'action' : 'muted';
  return (
    <SpringPressable
      role="tab"
      label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon icon={icon} size="large" color={color} />
      <AppText
        variant="micro"
        bold={isSelected}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {badgeText !== undefined && (
        <View style={styles.badgeAnchor}>
          <AppText
            variant="micro"
            bold
            color="onMedia"
            align="center"
            maxFontSizeMultiplier={1}
            style={styles.badge}
          >
            {badgeText}
          </AppText>
        </View>
      )}
    </SpringPressable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.surface },
  tab: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { letterSpacing: -0.2 },
  badgeAnchor: { position: 'absolute', top: 3, left: '52%' },
  badge: {
    minWidth: 16,
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.photo,
    backgroundColor: colors.badge,
  },
}));
