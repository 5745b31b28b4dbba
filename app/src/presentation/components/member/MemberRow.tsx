import type { PublicUser } from '@gareichi/core/api/userSchemas';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { joinLabels } from '../common/joinLabels';
import { SpringPressable } from '../common/SpringPressable';
import { Column, Row } from '../layout/Stack';
import { MemberTypePill } from './MemberTypePill';

/** A member's nickname, type and ratings. A tap opens their public page. */
export function MemberRow({ member }: { member: PublicUser }): ReactElement {
  const { t } = useTranslation('member');
  const navigation = useAppNavigation();
  const { id, nickname, type, ratingGood, ratingBad } = member;
  const ratingsLabel =
    ratingGood + ratingBad === 0 ? t('noRatings') : t('ratings', { ratingGood, ratingBad });

  return (
    <SpringPressable
      label={joinLabels(nickname, t(`types.${type}`), ratingsLabel)}
      onPress={() => navigation.push('Seller', { userId: id })}
    >
      <Row gap="md">
        <Avatar uri={member.avatarUrl} />
        <Column grow gap="xs">
          <AppText variant="button">{nickname}</AppText>
          <Row wrap style={styles.facts}>
            <MemberTypePill type={type} />
            <AppText variant="caption" color="muted">
              {ratingsLabel}
            </AppText>
          </Row>
        </Column>
        <Icon icon={ChevronRight} color="muted" />
      </Row>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({ facts: { columnGap: spacing.sm, rowGap: spacing.xs } });
