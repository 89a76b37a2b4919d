import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { GUTTER, HEADER_HEIGHT, spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { useTabBarInset } from './useTabBarInset';

interface Props {
  title: string;
  overline?: string;
  /** Drawn at the trailing edge of the header. */
  accessory?: ReactNode;
  /** A `TabScrollView`, or a list padded by `useTabBarInset()`. */
  children: ReactNode;
}

export function TabScreen({ title, overline, accessory, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          {overline !== undefined && (
            <AppText variant="secondary" color={colors.textTertiary}>
              {overline}
            </AppText>
          )}
          <AppText role="heading" variant="screenTitle">
            {title}
          </AppText>
        </View>
        {accessory}
      </View>
      {children}
    </View>
  );
}

export function TabScrollView({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useTabBarInset();
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: GUTTER },
});
