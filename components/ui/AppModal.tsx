import {
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { ModalContext } from './ModalProvider';
import { ToastHost } from './ToastHost';
import { ModalStatusContext, type ModalStatus } from './useAutoFocus';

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
export function AppModal({ isVisible, onHidden, ...modalProps }: Props): ReactElement | null {
  const id = useId();
  const { presentedId, setPresentedId, isSuspended } = use(ModalContext);
  const isPresented = presentedId === id;

  const releasePresentation = useCallback(
    () => setPresentedId((currentId) => (currentId === id ? null : currentId)),
    [id, setPresentedId],
  );

  function handleHidden(): void {
    releasePresentation();
    if (!isVisible) onHidden?.();
  }

  useEffect(() => {
    if (!isVisible || isSuspended || presentedId !== null) return;
    Keyboard.dismiss();
    setPresentedId((currentId) => currentId ?? id);
  }, [id, isSuspended, isVisible, presentedId, setPresentedId]);

  // The lock skips the closing animation: it would pause in the background, with figures on screen.
  const handleSuspension = useEffectEvent(handleHidden);
  useEffect(() => {
    if (isPresented && isSuspended) handleSuspension();
  }, [isPresented, isSuspended]);

  useEffect(() => releasePresentation, [releasePresentation]);

  if (!isPresented || isSuspended) return null;
  return <PresentedModal {...modalProps} isVisible={isVisible} onHidden={handleHidden} />;
}

function PresentedModal({
  isVisible,
  onClose,
  onHidden,
  label,
  position,
  children,
}: Required<Props>): ReactElement {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const transitionMs = useReducedMotion() ? 1 : TRANSITION_MS;
  const [status, setStatus] = useState<ModalStatus>('opening');

  // The second tap of a double tap lands on the backdrop while the modal slides in or out.
  function handleBackdropPress(): void {
    if (isVisible && status === 'open') onClose();
  }

  return (
    <Modal
      // A modal that mounted hidden would never call `onModalHide`, and so block all others.
      isVisible={isVisible || status === 'opening'}
      aria-label={label}
      {...ANIMATIONS[position]}
      animationInTiming={transitionMs}
      animationOutTiming={transitionMs}
      backdropTransitionInTiming={transitionMs}
      backdropTransitionOutTiming={transitionMs}
      backdropOpacity={1}
      customBackdrop={<Backdrop onPress={handleBackdropPress} />}
      deviceHeight={frame.height}
      onBackButtonPress={onClose}
      onModalShow={() => setStatus('open')}
      onModalHide={onHidden}
      statusBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles[position], { marginTop: insets.top + spacing.lg }]}
      >
        <ModalStatusContext value={status}>{children}</ModalStatusContext>
      </KeyboardAvoidingView>
      {isVisible && <ToastHost isInModal />}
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
