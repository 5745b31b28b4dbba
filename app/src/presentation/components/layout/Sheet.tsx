import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useServices } from '../../hooks/useServices';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { TextInputContext } from '../form/BareTextInput';
import { Footer } from './Footer';
import { OpenSheetContext } from './SheetProvider';

const TALL_SNAP_POINTS = ['94%'];

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet or leaves the screen. */
  onClose: () => void;
  title: string;
  /**
   * `content` is as high as its children. `tall` scrolls between a pinned title and footer.
   * `list` is `tall` for children that bring their own `BottomSheetFlatList`.
   */
  size?: 'content' | 'tall' | 'list';
  footer?: ReactNode;
  /** Rendered through a portal, so keep the state of a text field in a component inside it. */
  children: ReactNode;
}

export function Sheet({ isOpen, size = 'content', ...contentProps }: SheetProps): ReactElement {
  const { onClose } = contentProps;
  const { ui } = useServices();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const registerOpenSheet = useRequiredContext(OpenSheetContext, 'OpenSheetContext');
  const isVisible = useIsFocused() && isOpen;
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useAndroidBackButton(isVisible, onClose);
  useEffect(() => (isVisible ? registerOpenSheet() : undefined), [isVisible, registerOpenSheet]);

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      isPresentedRef.current = true;
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      // Dismissing a modal that is not presented makes it ignore the next `present`.
      modalRef.current?.dismiss();
    }
  }, [isVisible]);

  function handleDismiss(): void {
    isPresentedRef.current = false;
    if (isOpen) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableDynamicSizing={size === 'content'}
      snapPoints={size === 'content' ? undefined : TALL_SNAP_POINTS}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // By default the sheet is one accessibility element, which hides its controls on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <TextInputContext value={ui.SheetTextInput}>
            <SheetContent {...contentProps} size={size} />
          </TextInputContext>
        </NavigationRouteContext>
      </NavigationContext>
    </BottomSheetModal>
  );
}

function SheetContent({
  title,
  size,
  footer,
  onClose,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  const dialog = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[size !== 'content' && styles.fill, { paddingBottom: insets.bottom }]}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="header" style={styles.fill}>
          {title}
        </AppText>
        <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
      </View>
      {size === 'content' && <View style={styles.body}>{children}</View>}
      {size === 'tall' && (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={styles.body}>{children}</View>
        </BottomSheetScrollView>
      )}
      {size === 'list' && <View style={styles.fill}>{children}</View>}
      {Boolean(footer) && <Footer>{footer}</Footer>}
    </View>
  );

  if (size === 'content') {
    return (
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">{dialog}</BottomSheetScrollView>
    );
  }
  return dialog;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  // Screen readers use the close button instead.
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdropContainer]}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={[props.style, styles.backdrop]}
      />
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  fill: { flex: 1 },
  backdropContainer: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.hairline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  body: { gap: spacing.gutter, padding: spacing.gutter, paddingTop: spacing.sm },
}));
