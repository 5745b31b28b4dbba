import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext, type Toast } from '../../hooks/useToast';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { SpringPressable } from '../common/SpringPressable';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;
/** Clears the tab bar and the tallest sticky footer. */
const TOAST_BOTTOM_OFFSET = 168;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const styles = useStyles();

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
        {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, action } = toast;
  return (
    <View
      role="alert"
      style={[styles.toast, { marginBottom: insets.bottom + TOAST_BOTTOM_OFFSET }]}
    >
      <View style={styles.message}>
        <AppText variant="chip" bold color="page">
          {message}
        </AppText>
      </View>
      {action && (
        <SpringPressable
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="chip" bold color="inverseAction">
            {action.label}
          </AppText>
        </SpringPressable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: radii.field,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  message: {
    flexShrink: 1,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
  },
}));
