import { blockRoutes } from '@gareichi/core/api/blockRoutes';
import type { PublicUser } from '@gareichi/core/api/userSchemas';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Column, Row } from '../../components/layout/Stack';
import { useApiInfiniteQuery } from '../../hooks/useApiInfiniteQuery';
import { createStyles } from '../../theme/createStyles';
import { useBlockMember } from './useBlockMember';

export function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation('blocks');
  const blockedMembers = useApiInfiniteQuery(blockRoutes.listBlockedMembers);

  return (
    <Screen title={t('title')} body="fixed">
      <PagedList
        query={blockedMembers}
        renderItem={member => <BlockedMemberRow member={member} />}
        getItemKey={member => member.id}
        empty={<EmptyState icon={Ban} title={t('emptyTitle')} hint={t('emptyHint')} />}
        hasDividers
      />
    </Screen>
  );
}

function BlockedMemberRow({ member }: { member: PublicUser }): ReactElement {
  const { t } = useTranslation('blocks');
  const styles = useStyles();
  const { unblockMember, isPending } = useBlockMember(member);

  return (
    <Row gap="md" style={styles.row}>
      <Avatar uri={member.avatarUrl} />
      <Column grow>
        <AppText bold>{member.nickname}</AppText>
      </Column>
      <Button
        label={t('unblock')}
        accessibilityLabel={t('unblockMember', { nickname: member.nickname })}
        variant="secondary"
        size="small"
        isLoading={isPending}
        onPress={unblockMember}
      />
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
}));
