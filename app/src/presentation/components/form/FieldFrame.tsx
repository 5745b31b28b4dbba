import {
  use,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type ViewInstance } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { ScrollToViewContext } from '../layout/ScrollBody';
import { FieldError } from './FieldError';

export interface FieldHandle {
  /** Scrolls the field into view and focuses its input, if it has one. */
  focus: () => void;
}

/** The props that every field shares. */
export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  isOptional?: boolean;
  ref?: Ref<FieldHandle>;
}

interface FieldFrameProps extends FieldProps {
  counter?: { count: number; limit: number };
  isFocused?: boolean;
  focusInput?: () => void;
  children: ReactNode;
}

/** Puts a label above a control, and its error or hint beneath. */
export function FieldFrame({
  label,
  error,
  hint,
  isOptional = false,
  ref,
  counter,
  isFocused = false,
  focusInput,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const frameRef = useRef<ViewInstance>(null);
  const scrollToView = use(ScrollToViewContext);

  const scrollToField = useCallback(() => {
    if (frameRef.current !== null) {
      scrollToView?.(frameRef.current);
    }
  }, [scrollToView]);

  useImperativeHandle(ref, () => ({
    focus() {
      focusInput?.();
      scrollToField();
    },
  }));

  // The body shrinks for the keyboard only after the focus event, which can leave the field hidden.
  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToField);
    return () => subscription.remove();
  }, [isFocused, scrollToField]);

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      <View style={styles.labelRow}>
        <AppText variant="chip" bold color="label" style={styles.label}>
          {label}
        </AppText>
        {isOptional && (
          <AppText variant="caption" color="muted">
            {t('form.optional')}
          </AppText>
        )}
        {counter && (
          <AppText
            variant="caption"
            color={counter.count > counter.limit ? 'danger' : 'muted'}
            style={styles.counter}
          >
            {`${counter.count}/${counter.limit}`}
          </AppText>
        )}
      </View>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  frame: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  counter: { marginLeft: 'auto' },
}));
