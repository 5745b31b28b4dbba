import type { ListingComment } from '@gareichi/core/api/commentRoutes';
import { formatAge } from '@gareichi/core/calendar/formatDate';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { SpringPressable } from '../../components/common/SpringPressable';
import { Column, Row } from '../../components/layout/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { createStyles } from '../../theme/createStyles';

interface CommentRowProps {
  comment: ListingComment;
  isBySeller: boolean;
  actions?: ReactNode;
}

export function CommentRow({ comment, isBySeller, actions }: CommentRowProps): ReactElement {
  const { t } = useTranslation('listingDetail');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { author, body, createdAt } = comment;

  return (
    <Row align="flex-start">
      <SpringPressable
        label={author.nickname}
        onPress={() => navigation.push('Seller', { userId: author.id })}
        style={styles.avatar}
      >
        <Avatar uri={author.avatarUrl} size="small" />
      </SpringPressable>
      <Column grow gap="xs">
        <Row gap="sm">
          <AppText variant="chip" bold numberOfLines={1} style={styles.nickname}>
            {author.nickname}
          </AppText>
          {isBySeller && (
            <AppText variant="caption" bold color="action">
              {t('seller')}
            </AppText>
          )}
          <AppText variant="caption" color="muted">
            {formatAge(new Date(createdAt), new Date(), language)}
          </AppText>
        </Row>
        <Row align="flex-start">
          <Column grow align="flex-start">
            <View style={[styles.bubble, isBySeller && styles.sellerBubble]}>
              <AppText selectable>{body}</AppText>
            </View>
          </Column>
          {actions !== undefined && <View style={styles.actions}>{actions}</View>}
        </Row>
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  avatar: { width: sizes.touchTarget, height: sizes.touchTarget },
  nickname: { flexShrink: 1 },
  // Aligns the icon, rather than its touch target, with the gutter.
  actions: { flexDirection: 'row', marginRight: -spacing.md },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderTopLeftRadius: 0,
    backgroundColor: colors.surface,
  },
  sellerBubble: { backgroundColor: colors.tint },
}));
