import { commentRoutes } from '@gareichi/core/api/commentRoutes';
import type { Listing } from '@gareichi/core/api/listingRoutes';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { QueryView } from '../../components/feedback/QueryView';
import { Skeleton } from '../../components/feedback/Skeleton';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useUserId } from '../../hooks/useUserId';
import { CommentRow } from './CommentRow';

const PREVIEW_COMMENT_COUNT = 3;

interface CommentsCardProps {
  listing: Listing;
  onOpenComments: () => void;
}

/** The latest comments, oldest first. */
export function CommentsCard({ listing, onOpenComments }: CommentsCardProps): ReactElement {
  const { t } = useTranslation('listingDetail');
  const isOwn = useUserId() === listing.sellerId;
  const comments = useApiQuery(
    commentRoutes.listComments,
    { params: { id: listing.id }, query: { limit: PREVIEW_COMMENT_COUNT } },
    { staleTimeMs: 0 },
  );
  const showAllAction = { label: t('comments.showAll'), onPress: onOpenComments };

  return (
    <Card
      title={t('comments.title')}
      action={comments.data?.nextCursor ? showAllAction : undefined}
    >
      <QueryView query={comments} skeleton={<Skeleton height={23} />}>
        {({ items }) =>
          items.length === 0 ? (
            <AppText color="muted">{t('comments.emptyTitle')}</AppText>
          ) : (
            [...items]
              .reverse()
              .map(comment => (
                <CommentRow
                  key={comment.id}
                  comment={comment}
                  isBySeller={comment.userId === listing.sellerId}
                />
              ))
          )
        }
      </QueryView>
      <Button
        variant="secondary"
        size="small"
        icon={MessageCircle}
        label={t(isOwn ? 'comments.write' : 'comments.ask')}
        onPress={onOpenComments}
      />
    </Card>
  );
}
