import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type FocusEvent, type GestureResponderEvent } from 'react-native';
import type { OtpInputRef } from 'react-native-otp-entry';

import { ModalContext } from '@/components/ui/ModalProvider';
import { useAppSelector } from '@/lib/store/hooks';
import { selectIsLocked } from '@/lib/store/lock/selectors';

import { LockOverlay } from './LockOverlay';
import { useLockLifecycle } from './useLockLifecycle';

/** Draws the lock over `children`. They stay mounted, so links continue and forms keep their input. */
export function LockGuard({ children }: { children: ReactNode }): ReactElement {
  const isLocked = useAppSelector(selectIsLocked);
  const pinInputRef = useRef<OtpInputRef>(null);
  const isModalPresented = use(ModalContext).presentedId !== null;
  useLockLifecycle();

  // A modal that is still closing holds the focus when the PIN field mounts.
  useEffect(() => {
    if (!isModalPresented) pinInputRef.current?.focus();
  }, [isModalPresented]);

  // A hardware keyboard, or `autoFocus` on a linked screen, can move the focus below the overlay.
  function trapFocus(event: FocusEvent): void {
    if (!isLocked) return;
    event.target.blur();
    pinInputRef.current?.focus();
  }

  // On Android `blur` does nothing to a button, so Enter could press one while there is no PIN
  // field to take the focus. React Native's TypeScript types omit this prop.
  const clickProps = {
    onClickCapture(event: GestureResponderEvent): void {
      if (isLocked) event.stopPropagation();
    },
  };

  return (
    <>
      {/* If it were collapsable, toggling `aria-hidden` would reparent the native navigator. */}
      <View
        aria-hidden={isLocked}
        collapsable={false}
        onFocus={trapFocus}
        style={styles.content}
        {...clickProps}
      >
        {children}
      </View>
      {isLocked && <LockOverlay inputRef={pinInputRef} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
