import { orderRoutes } from '@gareichi/core/api/orderRoutes';
import { messageInputSchema } from '@gareichi/core/orders/orderInput';
import { createParseOptions } from '@gareichi/core/validation/fieldErrors';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { BareTextInput } from '../../components/form/BareTextInput';
import { Row } from '../../components/layout/Stack';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLanguage } from '../../hooks/useLanguage';
import { createStyles } from '../../theme/createStyles';

interface MessageComposerProps {
  orderId: string;
  draft: string;
  setDraft: Dispatch<SetStateAction<string>>;
}

export function MessageComposer({ orderId, draft, setDraft }: MessageComposerProps): ReactElement {
  const { t } = useTranslation('order');
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const styles = useStyles();
  const sendMessage = useApiMutation(orderRoutes.sendMessage, {
    invalidates: [orderRoutes.listMessages],
    // Keeps what was typed while the request was running.
    onSuccess: (_message, { body: { body: sentText } }) =>
      setDraft(text => (text.startsWith(sentText) ? text.slice(sentText.length) : text)),
  });

  const validation = messageInputSchema.safeParse({ body: draft }, createParseOptions(language));
  const validationError = draft.trim() === '' ? undefined : validation.error?.issues[0]?.message;
  const error = validationError ?? (sendMessage.error && getErrorMessage(sendMessage.error));

  return (
    <>
      {error !== null && (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      )}
      <Row gap="sm" align="flex-end">
        <View style={styles.box}>
          <BareTextInput
            label={t('messages.input')}
            placeholder={t('messages.input')}
            value={draft}
            onChangeText={setDraft}
            multiline
            style={styles.input}
          />
        </View>
        <IconButton
          variant="filled"
          icon={SendHorizontal}
          label={t('messages.send')}
          disabled={!validation.success || sendMessage.isPending}
          onPress={() => sendMessage.mutate({ params: { id: orderId }, body: { body: draft } })}
        />
      </Row>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  box: {
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.sheet,
    backgroundColor: colors.field,
  },
  input: { maxHeight: 120, paddingTop: 10, paddingBottom: 10 },
}));
