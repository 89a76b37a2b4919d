import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

interface Props {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Fills the screen with a failure and the one way out of it. */
export function MessageScreen({ title, message, actionLabel, onAction }: Props): ReactElement {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <MascotMessage mood="worried" mascotSize={176} title={title} message={message}>
        <Button label={actionLabel} onPress={onAction} />
      </MascotMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxxl },
});
