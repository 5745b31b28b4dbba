import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackOverride } from '../../hooks/useBackOverride';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles } from '../../theme/createStyles';
import { Footer } from './Footer';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type BackButtonKind } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';

interface ScreenProps {
  /** Shows the standard header. */
  title?: string;
  /** Defaults to `none` on a tab and to `back` elsewhere. */
  backButton?: BackButtonKind;
  /** Replaces closing the screen, for the header's button and for Android's back button. */
  onBack?: () => void;
  headerRight?: ReactNode;
  /** Pinned above the body, below the standard header if there is one. */
  header?: ReactNode;
  /** Pinned below the body and above the keyboard. */
  footer?: ReactNode;
  /**
   * `padded` scrolls, with gutters and a gap between children. `scroll` scrolls edge to edge.
   * `fixed` is for a body that scrolls by itself, such as a list.
   */
  body?: 'padded' | 'scroll' | 'fixed';
  background?: 'page' | 'surface';
  /** Lets a photo or a gradient run under the status bar. The body then applies the top inset. */
  extendsUnderStatusBar?: boolean;
  /** Enables pull to refresh on a scrolling body. */
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

export function Screen({
  title,
  backButton,
  onBack,
  headerRight,
  header,
  footer,
  body = 'padded',
  background = 'page',
  extendsUnderStatusBar = false,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const showsOfflineBanner = useIsFocused() && !isOnline;
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const topInset = extendsUnderStatusBar && !showsOfflineBanner ? 0 : insets.top;
  const bottomInset = isTab ? 0 : insets.bottom;
  useBackOverride(onBack);

  return (
    <KeyboardAvoidingView
      testID="screen"
      behavior="padding"
      // The keyboard covers the home indicator, so that inset is not needed above it.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: topInset }]}
    >
      {showsOfflineBanner && <OfflineBanner />}
      {title !== undefined && (
        <ScreenHeader
          title={title}
          backButton={backButton ?? (isTab ? 'none' : 'back')}
          onBack={onBack}
          right={headerRight}
        />
      )}
      {header}
      <View style={[styles.body, background === 'surface' && styles.surface]}>
        {body === 'fixed' ? (
          children
        ) : (
          <ScrollBody isPadded={body === 'padded'} onRefresh={onRefresh}>
            {children}
          </ScrollBody>
        )}
      </View>
      {Boolean(footer) && <Footer>{footer}</Footer>}
      <View style={{ height: bottomInset }} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1, overflow: 'hidden' },
  surface: { backgroundColor: colors.surface },
}));
