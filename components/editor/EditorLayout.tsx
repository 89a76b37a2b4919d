import {
  createContext,
  useCallback,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from '@/components/ui/Footer';
import { colors } from '@/constants/colors';
import { GUTTER, radius, shadows, spacing } from '@/constants/layout';

/** Scrolls the form until `view` is at its top. */
export const ScrollToViewContext = createContext<(view: View) => void>(() => undefined);

interface Props {
  header: ReactNode;
  footer: ReactElement | null;
  children: ReactNode;
}

/** Keeps the footer above the keyboard, and the focused field above the footer. */
export function EditorLayout({ header, footer, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.xl + (footer ? 0 : insets.bottom);

  const scrollToView = useCallback((view: View) => {
    // Waits a frame for a section that has just expanded: a scroll stops at the current content height.
    requestAnimationFrame(() => {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - spacing.sm) }),
      );
    });
  }, []);

  return (
    <View style={styles.screen}>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={footerHeight + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} style={[styles.content, { paddingBottom }]}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView>
          <Footer
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.md, paddingHorizontal: GUTTER, paddingTop: 2 },
  footer: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});
