import type { NotificationKind, UserNotification } from '@gareichi/core/api/notificationRoutes';
import { formatAge } from '@gareichi/core/calendar/formatDate';
import type { LucideIcon } from 'lucide-react-native';
import Handshake from 'lucide-react-native/icons/handshake';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Search from 'lucide-react-native/icons/search';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { joinLabels } from '../../components/common/joinLabels';
import { SpringPressable } from '../../components/common/SpringPressable';
import { Column } from '../../components/layout/Stack';
import { useLanguage } from '../../hooks/useLanguage';
import { createStyles } from '../../theme/createStyles';

const KIND_ICONS: Record<NotificationKind, LucideIcon> = {
  purchase: ShoppingBag,
  payment: JapaneseYen,
  shipping: Truck,
  order: Handshake,
  message: MessageCircle,
  comment: MessageSquareText,
  saved_search: Search,
  payout: Landmark,
  account: UserRound,
};

interface NotificationRowProps {
  notification: UserNotification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const language = useLanguage();
  const styles = useStyles();
  const { kind, title, body, isRead } = notification;
  const age = formatAge(new Date(notification.createdAt), new Date(), language);

  return (
    <SpringPressable
      label={joinLabels(isRead ? undefined : t('unread'), title, body, age)}
      onPress={onPress}
      style={[styles.row, !isRead && styles.unreadRow]}
    >
      <View style={styles.disc}>
        <Icon icon={KIND_ICONS[kind]} color="action" />
        {!isRead && <View style={styles.unreadDot} />}
      </View>
      <Column grow gap="xs">
        <AppText bold={!isRead}>{title}</AppText>
        <AppText variant="chip" color="muted">
          {body}
        </AppText>
        <AppText variant="caption" color="muted">
          {age}
        </AppText>
      </Column>
    </SpringPressable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  unreadRow: { backgroundColor: colors.field },
  disc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.tint,
  },
  unreadDot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: spacing.md,
    height: spacing.md,
    borderWidth: 2,
    borderColor: colors.field,
    borderRadius: radii.round,
    backgroundColor: colors.badge,
  },
}));
