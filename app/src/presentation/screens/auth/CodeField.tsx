import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@gareichi/core/accounts/oneTimeCode';
import { extractDigits } from '@gareichi/core/text/numberInput';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { BareTextInput } from '../../components/form/BareTextInput';
import { useFieldStyles } from '../../components/form/fieldStyles';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Row } from '../../components/layout/Stack';
import { createStyles } from '../../theme/createStyles';

interface CodeFieldProps {
  code: string;
  onChange: (code: string) => void;
  error: string | undefined;
}

/**
 * One invisible input lies over the boxes, so that pasting and SMS autofill work as usual. It does
 * not set `caretHidden`, because Android offers Paste only at a visible caret.
 */
export function CodeField({ code, onChange, error }: CodeFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, CODE_LENGTH - 1);

  function changeText(text: string): void {
    const newCode = extractDigits(text).slice(0, CODE_LENGTH);
    if (newCode !== code) {
      onChange(newCode);
    }
  }

  return (
    <FieldFrame
      label={t('code.label')}
      hint={t('code.lifetime', { minutes: CODE_LIFETIME_MINUTES })}
      error={error}
    >
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: CODE_LENGTH }, (_item, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.box,
                error !== undefined && fieldStyles.invalid,
                isFocused && index === activeIndex && fieldStyles.focused,
              ]}
            >
              <AppText variant="outcome">{code.charAt(index)}</AppText>
            </View>
          ))}
        </Row>
        <BareTextInput
          label={t('code.label')}
          value={code}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          autoFocus
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: { flex: 1, justifyContent: 'center', minHeight: 56, paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
}));
