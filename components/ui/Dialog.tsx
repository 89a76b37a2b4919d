import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import type { Mood } from '@/lib/mascot/artwork';

import { AppModal, type ModalProps } from './AppModal';
import { Button, type ButtonVariant } from './Button';
import { MascotMessage } from './MascotMessage';

export interface DialogAction {
  label: string;
  variant?: ButtonVariant;
  /** Runs once the dialog has closed, so it may navigate or open another modal. */
  onPress: () => void;
}

interface Props extends Omit<ModalProps, 'onHidden'> {
  title: string;
  /** States the consequence of confirming. */
  message: string;
  actions: DialogAction[];
  cancelLabel?: string;
  mood?: Mood;
}

/** Keep it mounted and drive it with `isVisible`: unmounting it drops the chosen action. */
export function Dialog({
  isVisible,
  onClose,
  title,
  message,
  actions,
  cancelLabel,
  mood = 'worried',
}: Props): ReactElement {
  const { t } = useTranslation();
  const chosenAction = useRef<DialogAction>(null);

  function chooseAction(action: DialogAction): void {
    chosenAction.current = action;
    onClose();
  }

  function runChosenAction(): void {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  }

  return (
    <AppModal
      isVisible={isVisible}
      onClose={onClose}
      onHidden={runChosenAction}
      label={title}
      position="center"
    >
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <MascotMessage mood={mood} mascotSize={96} title={title} message={message}>
            {actions.map((action) => (
              <Button
                key={action.label}
                label={action.label}
                variant={action.variant}
                onPress={() => chooseAction(action)}
              />
            ))}
            <Button label={cancelLabel ?? t('common.cancel')} variant="link" onPress={onClose} />
          </MascotMessage>
        </ScrollView>
      </View>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    marginHorizontal: spacing.xxl,
    marginBottom: spacing.xxxl,
    borderRadius: radius.hero,
    backgroundColor: colors.surface,
  },
  content: { padding: spacing.xl, paddingBottom: spacing.md },
});
