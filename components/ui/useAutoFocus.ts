import { createContext, use, useEffect, type RefObject } from 'react';

export type ModalStatus = 'opening' | 'open';

/** Null outside a modal. */
export const ModalStatusContext = createContext<ModalStatus | null>(null);

/**
 * Returns the input's native `autoFocus` prop. Inside a modal that is false, and the input is
 * focused once the modal has opened: Android shows no keyboard for a window that has no focus yet.
 */
export function useAutoFocus(
  inputRef: RefObject<{ focus: () => void } | null>,
  isEnabled: boolean,
): boolean {
  const modalStatus = use(ModalStatusContext);

  useEffect(() => {
    if (isEnabled && modalStatus === 'open') inputRef.current?.focus();
  }, [inputRef, isEnabled, modalStatus]);

  return isEnabled && modalStatus === null;
}
