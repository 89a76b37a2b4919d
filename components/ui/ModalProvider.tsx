import {
  createContext,
  useMemo,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { ToastHost } from './ToastHost';

interface ModalState {
  /** The modal that is on screen or animating. iOS cannot present a second one meanwhile. */
  presentedId: string | null;
  setPresentedId: Dispatch<SetStateAction<string | null>>;
  /** A native modal would be drawn over the lock screen, so all of them hide while this is set. */
  isSuspended: boolean;
}

export const ModalContext = createContext<ModalState>({
  presentedId: null,
  setPresentedId: () => undefined,
  isSuspended: false,
});

export function ModalProvider({
  isSuspended,
  children,
}: {
  isSuspended: boolean;
  children: ReactNode;
}): ReactElement {
  const [presentedId, setPresentedId] = useState<string | null>(null);
  const state = useMemo(
    () => ({ presentedId, setPresentedId, isSuspended }),
    [presentedId, isSuspended],
  );
  return (
    <ModalContext value={state}>
      {children}
      {presentedId === null && !isSuspended && <ToastHost />}
    </ModalContext>
  );
}
