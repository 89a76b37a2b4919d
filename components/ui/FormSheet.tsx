import { useState, type ReactElement } from 'react';

import { DiscardDialog } from './DiscardDialog';
import { Sheet, type SheetPanelProps } from './Sheet';

interface Props extends Omit<SheetPanelProps, 'onClose'> {
  isDirty: boolean;
  /** Closes the sheet without a question. */
  isSaved: boolean;
  /** Hides the sheet while a modal that it opened is shown, since modals cannot nest. */
  isSuspended?: boolean;
  /** Called once the sheet has closed for good. The caller then unmounts it, which resets the form. */
  onClosed: () => void;
}

/** A sheet that opens when it mounts and asks before its edits are discarded. */
export function FormSheet({
  isDirty,
  isSaved,
  isSuspended = false,
  onClosed,
  ...panelProps
}: Props): ReactElement {
  const [status, setStatus] = useState<'editing' | 'confirming' | 'dismissed'>('editing');
  const isClosing = isSaved || status === 'dismissed';
  return (
    <>
      <Sheet
        {...panelProps}
        isVisible={status === 'editing' && !isSaved && !isSuspended}
        onClose={() => setStatus(isDirty ? 'confirming' : 'dismissed')}
        onHidden={isClosing ? onClosed : undefined}
      />
      <DiscardDialog
        isVisible={status === 'confirming'}
        onClose={() => setStatus('editing')}
        onDiscard={onClosed}
      />
    </>
  );
}
