import {
  createContext,
  createElement,
  use,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { MAX_FONT_SCALE } from '../common/AppText';

/** A sheet provides the input component that lets it follow the keyboard. */
export const TextInputContext = createContext<ComponentType<TextInputProps>>(TextInput);

/** `maxLength` is excluded because cutting text breaks IME composition. */
export type InputProps = Omit<TextInputProps, 'maxLength'>;

interface BareTextInputProps extends InputProps {
  /** What a screen reader announces. */
  label: string;
  ref?: Ref<TextInputInstance>;
}

/** A themed input without a box or a visible label, for search boxes and message composers. */
export function BareTextInput({ label, style, ...inputProps }: BareTextInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return createElement(use(TextInputContext), {
    'aria-label': label,
    placeholderTextColor: colors.muted,
    cursorColor: colors.action,
    keyboardAppearance: isDark ? 'dark' : 'light',
    // iOS shows this button above a number pad, which has no return key.
    inputAccessoryViewButtonLabel: t('actions.done'),
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    ...inputProps,
    style: [styles.input, style],
  });
}

const useStyles = createStyles(({ colors, fonts, sizes }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    includeFontPadding: false,
    color: colors.text,
  },
}));
