import { createParseOptions } from '@gareichi/core/validation/fieldErrors';
import { useMutation } from '@tanstack/react-query';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { View } from 'react-native';
import type { z } from 'zod';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLanguage } from '../../hooks/useLanguage';
import { createStyles } from '../../theme/createStyles';
import { IconButton } from '../common/IconButton';
import { Row } from '../layout/Stack';
import { BareTextInput } from './BareTextInput';
import { FieldError } from './FieldError';

interface ComposerProps {
  label: string;
  sendLabel: string;
  schema: z.ZodType<string, string>;
  draft: string;
  setDraft: Dispatch<SetStateAction<string>>;
  sendText: (text: string) => Promise<unknown>;
}

/** A message input with a send button. The text stays until `sendText` has succeeded. */
export function Composer({
  label,
  sendLabel,
  schema,
  draft,
  setDraft,
  sendText,
}: ComposerProps): ReactElement {
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const styles = useStyles();
  const submission = useMutation({
    mutationFn: sendText,
    // Keeps what was typed while the request was running.
    onSuccess: (_response, sentText) =>
      setDraft(text => (text.startsWith(sentText) ? text.slice(sentText.length) : text)),
  });

  const validation = schema.safeParse(draft, createParseOptions(language));
  const validationError = draft.trim() === '' ? undefined : validation.error?.issues[0]?.message;
  const error = validationError ?? (submission.error && getErrorMessage(submission.error));

  return (
    <>
      {error !== null && <FieldError message={error} />}
      <Row gap="sm" align="flex-end">
        <View style={styles.box}>
          <BareTextInput
            label={label}
            placeholder={label}
            value={draft}
            onChangeText={setDraft}
            multiline
            style={styles.input}
          />
        </View>
        <IconButton
          variant="filled"
          icon={SendHorizontal}
          label={sendLabel}
          disabled={!validation.success || submission.isPending}
          onPress={() => submission.mutate(draft)}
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
