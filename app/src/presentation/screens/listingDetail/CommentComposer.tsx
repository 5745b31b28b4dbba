import { commentInputSchema, commentRoutes } from '@gareichi/core/api/commentRoutes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Composer } from '../../components/form/Composer';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

export function CommentComposer({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation('listingDetail');
  const [draft, setDraft] = useState('');
  const creation = useApiMutation(commentRoutes.createComment, {
    invalidates: [commentRoutes.listComments],
  });
  useDiscardGuard(draft.trim() !== '');

  return (
    <>
      <AppText variant="caption" color="muted">
        {t('comments.publicHint')}
      </AppText>
      <Composer
        label={t('comments.write')}
        sendLabel={t('comments.send')}
        schema={commentInputSchema.shape.body}
        draft={draft}
        setDraft={setDraft}
        sendText={body => creation.mutateAsync({ params: { id: listingId }, body: { body } })}
      />
    </>
  );
}
