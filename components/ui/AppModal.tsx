import { use, useCallback, useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { ModalContext } from './ModalProvider';
import { ToastHost } from './ToastHost';

const TRANSITION_MS = 200;
const ANIMATIONS = {
  bottom: { animationIn: 'slideInUp', animationOut: 'slideOutDown' },
  center: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
} as const;

export interface ModalProps {
  isVisible: boolean;
  onClose: () => void;
  /** Called when the closing animation has ended, which is when it is safe to navigate. */
  onHidden?: () => void;
}

interface Props extends ModalProps {
  label: string;
  position: keyof typeof ANIMATIONS;
  children: ReactNode;
}

/**
 * One modal is presented at a time and the next waits for it, so modals cannot be nested.
 * `children` unmount while the app is locked: keep form state in the component that renders this one.
 */
export function AppModal({
  isVisible,
  onClose,
  onHidden,
  label,
  position,
  children,
}: Props): ReactElement | null {
  const id = useId();
  const { presentedId, setPresentedId, isSuspended } = use(ModalContext);
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const transitionMs = useReducedMotion() || isSuspended ? 1 : TRANSITION_MS;
  const isRequested = isVisible && !isSuspended;

  const releasePresentation = useCallback(
    () => setPresentedId((currentId) => (currentId === id ? null : currentId)),
    [id, setPresentedId],
  );

  useEffect(() => {
    if (!isRequested || presentedId !== null) return;
    Keyboard.dismiss();
    setPresentedId((currentId) => currentId ?? id);
  }, [id, isRequested, presentedId, setPresentedId]);

  useEffect(() => releasePresentation, [releasePresentation]);

  function handleHide(): void {
    releasePresentation();
    if (!isVisible) onHidden?.();
  }

  if (presentedId !== id) return null;
  return (
    <Modal
      isVisible={isRequested}
      aria-label={label}
      {...ANIMATIONS[position]}
      animationInTiming={transitionMs}
      animationOutTiming={transitionMs}
      backdropTransitionInTiming={transitionMs}
      backdropTransitionOutTiming={transitionMs}
      backdropOpacity={1}
      customBackdrop={<Backdrop onPress={onClose} />}
      deviceHeight={frame.height}
      onBackButtonPress={onClose}
      onModalHide={handleHide}
      statusBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles[position], { marginTop: insets.top + spacing.lg }]}
      >
        {children}
      </KeyboardAvoidingView>
      {isRequested && <ToastHost edge="top" />}
    </Modal>
  );
}

/** Hidden from screen readers: whatever it lies behind has its own close control. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={styles.backdrop} />;
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  bottom: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  center: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
});
