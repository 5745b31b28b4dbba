import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
  type ViewInstance,
} from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme/metrics';

/** Scrolls the enclosing body until `view` is at its top. `null` outside a scrolling body. */
export const ScrollToViewContext = createContext<((view: ViewInstance) => void) | null>(null);

interface ScrollBodyProps {
  isPadded: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function ScrollBody({ isPadded, onRefresh, children }: ScrollBodyProps): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  const refreshProps = usePullToRefresh(onRefresh);

  const scrollToView = useCallback((view: ViewInstance) => {
    if (contentRef.current !== null) {
      view.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.gutter) });
      });
    }
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, isPadded && styles.padded]}
      >
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  padded: { gap: spacing.field, padding: spacing.gutter, paddingBottom: spacing.xl },
});
