import { commentRoutes } from '@gareichi/core/api/commentRoutes';
import { listingRoutes } from '@gareichi/core/api/listingRoutes';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ItemRow } from '../../components/listing/ItemRow';
import { useApiInfiniteQuery } from '../../hooks/useApiInfiniteQuery';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useUserId } from '../../hooks/useUserId';
import type { StackScreenProps } from '../../navigation/types';
import { createStyles } from '../../theme/createStyles';
import { CommentActions } from './CommentActions';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { ListingQueryView } from './ListingQueryView';

export function CommentsScreen({ navigation, route }: StackScreenProps<'Comments'>): ReactElement {
  const { t } = useTranslation('listingDetail');
  const styles = useStyles();
  const isSignedIn = useUserId() !== null;
  const params = { id: route.params.listingId };
  const listing = useApiQuery(listingRoutes.getListing, { params });
  const comments = useApiInfiniteQuery(commentRoutes.listComments, { params }, { staleTimeMs: 0 });

  const footer = isSignedIn ? (
    <CommentComposer listingId={params.id} />
  ) : (
    <Button label={t('comments.signIn')} onPress={() => navigation.navigate('SignIn')} />
  );

  return (
    <ListingQueryView title={t('comments.title')} query={listing}>
      {({ name, price, coverPhoto, sellerId }) => (
        <Screen title={t('comments.title')} body="fixed" footer={footer}>
          <PagedList
            query={comments}
            getItemKey={comment => comment.id}
            header={
              <>
                <View style={styles.header}>
                  <ItemRow name={name} price={price} photoUrl={coverPhoto?.thumbnailUrl} />
                </View>
                {comments.items.length > 1 && (
                  <AppText variant="caption" color="muted" style={styles.row}>
                    {t('comments.newestFirst')}
                  </AppText>
                )}
              </>
            }
            renderItem={comment => (
              <View style={styles.row}>
                <CommentRow
                  comment={comment}
                  isBySeller={comment.userId === sellerId}
                  actions={<CommentActions comment={comment} sellerId={sellerId} />}
                />
              </View>
            )}
            empty={
              <EmptyState
                icon={MessageCircle}
                title={t('comments.emptyTitle')}
                hint={t('comments.emptyHint')}
              />
            }
          />
        </Screen>
      )}
    </ListingQueryView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
  row: { paddingTop: spacing.gutter, paddingHorizontal: spacing.gutter },
}));
