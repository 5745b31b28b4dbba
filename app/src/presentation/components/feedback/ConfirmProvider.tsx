import { useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ConfirmContext, type ConfirmOptions } from '../../hooks/useConfirm';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { OverlayBackground } from '../layout/OverlayBackground';

const animations = css.create({
  fadeIn: {
    animationName: css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } }),
    animationDuration: 150,
  },
});

interface ConfirmRequest extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const requestConfirmation = useCallback((options: ConfirmOptions) => {
    Keyboard.dismiss();
    return new Promise<boolean>(onAnswer => setRequest({ ...options, onAnswer }));
  }, []);

  // Declines a request that a newer one replaces. An answered request has already resolved.
  useEffect(() => () => request?.onAnswer(false), [request]);

  function answerRequest(isConfirmed: boolean): void {
    request?.onAnswer(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      <OverlayBackground isCovered={request !== null}>{children}</OverlayBackground>
      {request && <ConfirmDialog {...request} onAnswer={answerRequest} />}
    </ConfirmContext>
  );
}

/** Not a `Modal`, which iOS refuses to present while a picker or another `Modal` is open. */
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
  useAndroidBackButton(true, () => onAnswer(false));
  useAnnouncement(title);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={() => onAnswer(false)}
      style={[StyleSheet.absoluteFill, animations.fadeIn]}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.content} bounces={false}>
        <View style={styles.dialog}>
          <AppText role="heading" variant="header" align="center">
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
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.gutter },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.sheet,
    backgroundColor: colors.raised,
  },
  buttons: { gap: spacing.xs, marginTop: spacing.md },
}));
