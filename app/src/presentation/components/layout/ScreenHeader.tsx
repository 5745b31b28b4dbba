import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

const BACK_ICONS = { back: ChevronLeft, close: X };

export type BackButtonKind = 'back' | 'close' | 'none';

interface ScreenHeaderProps {
  title: string;
  /** With `none`, as on a tab, the title is large and left-aligned. */
  backButton: BackButtonKind;
  onBack?: () => void;
  right?: ReactNode;
}

export function ScreenHeader({
  title,
  backButton,
  onBack,
  right,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();

  if (backButton === 'none') {
    return (
      <View style={styles.header}>
        <AppText role="heading" variant="outcome" numberOfLines={1} style={styles.largeTitle}>
          {title}
        </AppText>
        {right}
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={BACK_ICONS[backButton]}
          label={t(`actions.${backButton}`)}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      </View>
      <View style={styles.centeredTitle}>
        <AppText
          role="heading"
          variant="header"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
      </View>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  largeTitle: { flex: 1, paddingHorizontal: spacing.md },
  // Positioned absolutely, so that the title stays centred whatever the width of each side.
  centeredTitle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: sizes.header,
    right: sizes.header,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  side: { flexDirection: 'row', alignItems: 'center' },
}));
