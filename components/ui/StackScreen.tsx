import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { GUTTER, HEADER_HEIGHT, spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { closeScreen } from './navigation';

interface HeaderProps {
  title: string;
  /** A screen that slides up is closed. One that slides in is gone back from. */
  dismissal?: 'back' | 'close';
  accessory?: ReactNode;
}

/** A pushed screen: a header, scrolling content, and a footer that stays above the keyboard. */
export function StackScreen({
  footer,
  children,
  ...headerProps
}: HeaderProps & { footer?: ReactNode; children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StackHeader {...headerProps} />
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {Boolean(footer) && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

export function StackHeader({ title, dismissal = 'back', accessory }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <IconButton
        icon={dismissal === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${dismissal}`)}
        onPress={closeScreen}
      />
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: GUTTER, paddingTop: spacing.xs },
});
