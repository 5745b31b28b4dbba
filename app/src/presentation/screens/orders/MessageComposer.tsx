import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { messageInputSchema } from '@gareichi/core/orders/orderInput';
import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '../../components/form/Composer';
import { useApiMutation } from '../../hooks/useApiMutation';

interface MessageComposerProps {
  orderId: string;
  draft: string;
  setDraft: Dispatch<SetStateAction<string>>;
}

export function MessageComposer({ orderId, draft, setDraft }: MessageComposerProps): ReactElement {
  const { t } = useTranslation('order');
  const sendMessage = useApiMutation(orderRoutes.sendMessage, {
    invalidates: [orderRoutes.listMessages],
  });

  return (
    <Composer
      label={t('messages.input')}
      sendLabel={t('messages.send')}
      schema={messageInputSchema.shape.body}
      draft={draft}
      setDraft={setDraft}
      sendText={body => sendMessage.mutateAsync({ params: { id: orderId }, body: { body } })}
    />
  );
}
