import { commentRoutes, type ListingComment } from '@gareichi/core/api/commentRoutes';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast } from '../../hooks/useToast';
import { useUserId } from '../../hooks/useUserId';
import { useOpenReport } from '../report/useOpenReport';

interface CommentActionsProps {
  comment: ListingComment;
  sellerId: string;
}

export function CommentActions({ comment, sellerId }: CommentActionsProps): ReactElement {
  const { t } = useTranslation(['listingDetail', 'common']);
  const userId = useUserId();
  const requestConfirmation = useConfirm();
  const openReport = useOpenReport();
  const deletion = useApiMutation(commentRoutes.deleteComment, {
    invalidates: [commentRoutes.listComments],
    onError: useErrorToast(),
  });
  const { nickname } = comment.author;
  const isAuthor = userId === comment.userId;

  async function deleteComment(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('comments.deleteTitle'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate({ params: { id: comment.id } });
    }
  }

  return (
    <>
      {(isAuthor || userId === sellerId) && (
        <IconButton
          variant="muted"
          icon={Trash}
          label={t('comments.delete', { nickname })}
          onPress={() => void deleteComment()}
        />
      )}
      {!isAuthor && (
        <IconButton
          variant="muted"
          icon={Flag}
          label={t('comments.report', { nickname })}
          onPress={() => openReport({ targetType: 'comment', targetId: comment.id })}
        />
      )}
    </>
  );
}
