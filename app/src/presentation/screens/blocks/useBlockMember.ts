import { blockRoutes } from '@gareichi/core/api/blockRoutes';
import type { PublicUser } from '@gareichi/core/api/userSchemas';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast, useToast } from '../../hooks/useToast';

interface BlockActions {
  /** Explains the effect, and blocks the member if the user confirms. */
  blockMember: () => Promise<void>;
  unblockMember: () => void;
  isPending: boolean;
}

export function useBlockMember({
  id,
  nickname,
}: Pick<PublicUser, 'id' | 'nickname'>): BlockActions {
  const { t } = useTranslation('blocks');
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const onError = useErrorToast();

  function reportChange(messageKey: 'blocked' | 'unblocked'): Promise<void> {
    showToast({ message: t(messageKey, { nickname }) });
    // A block changes profiles, listings and comments, so every response is refetched.
    return queryClient.invalidateQueries();
  }

  const block = useApiMutation(blockRoutes.blockMember, {
    onSuccess: () => reportChange('blocked'),
    onError,
  });
  const unblock = useApiMutation(blockRoutes.unblockMember, {
    onSuccess: () => reportChange('unblocked'),
    onError,
  });

  return {
    async blockMember() {
      const isConfirmed = await requestConfirmation({
        title: t('confirmTitle', { nickname }),
        message: t('confirmMessage'),
        confirmLabel: t('block'),
        isDestructive: true,
      });
      if (isConfirmed) {
        block.mutate({ params: { id } });
      }
    },
    unblockMember: () => unblock.mutate({ params: { id } }),
    isPending: block.isPending || unblock.isPending,
  };
}
