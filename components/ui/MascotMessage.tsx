import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/mascot/Mascot';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import type { Mood } from '@/lib/mascot/artwork';

import { AppText } from './AppText';

interface Props {
  mood: Mood;
  title: string;
  message: string;
  mascotSize?: number;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** The body of every empty, error, locked and confirmation state. */
export function MascotMessage({
  mood,
  title,
  message,
  mascotSize = 148,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <Mascot mood={mood} size={mascotSize} />
      <AppText role="heading" variant="title" isCentered style={styles.text}>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} isCentered style={styles.text}>
        {message}
      </AppText>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs },
  text: { alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
