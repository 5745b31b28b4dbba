import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { ConfirmContext, type ConfirmOptions } from '../../hooks/useConfirm';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

interface ConfirmRequest extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback(async (options: ConfirmOptions) => {
    Keyboard.dismiss();
    const isConfirmed = await new Promise<boolean>(onAnswer =>
      setRequest({ ...options, onAnswer }),
    );
    setRequest(null);
    return isConfirmed;
  }, []);

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog {...request} />}
    </ConfirmContext>
  );
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmRequest): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.content} bounces={false}>
        <View style={styles.dialog}>
          <AppText role="heading" variant="section" align="center">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="muted" align="center">
              {message}
            </AppText>
          )}
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel ?? t('actions.cancel')}
              variant="text"
              onPress={() => onAnswer(false)}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.sheet,
    backgroundColor: colors.raised,
  },
  buttons: { gap: spacing.xs, marginTop: spacing.md },
}));
