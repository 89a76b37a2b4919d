import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { IconButton } from '@/components/ui/IconButton';
import { StackHeader } from '@/components/ui/StackScreen';
import { needsPriceMonth } from '@/lib/planning/commitmentFormDraft';
import { canEndNow } from '@/lib/planning/ending';
import type { Commitment } from '@/lib/planning/records';

import { DeleteDialog } from './DeleteDialog';
import { EditorContext, type EditorForm } from './EditorContext';
import { EditorFields } from './EditorFields';
import { EditorLayout } from './EditorLayout';
import { EditorNotice } from './EditorNotice';
import { EndNowPrompt, EndNowRow } from './EndNow';
import { ImpactPreview } from './ImpactPreview';
import { PriceMonthSheet } from './PriceMonthSheet';
import { useCommitmentForm } from './useCommitmentForm';
import { useEditorSession } from './useEditorSession';

interface Props {
  /** The record as it was on opening. */
  commitment: Commitment;
  isNew: boolean;
}

export function CommitmentEditor({ commitment, isNew }: Props): ReactElement {
  const { t } = useTranslation();
  const [prompt, setPrompt] = useState<'priceMonth' | 'end' | 'delete' | null>(null);
  const session = useEditorSession(commitment, isNew);
  const { plan, original, isStored } = session;
  const { form, isDirty, submitForm } = useCommitmentForm({
    plan,
    original,
    isNew,
    onSubmit: saveForm,
  });
  const canEnd = isStored && !form.isReadOnly && canEndNow(plan, original);
  const storedTitle = form.isReadOnly ? t('editor.readOnlyTitle') : t('editor.editTitle');

  function saveForm(validForm: EditorForm): void {
    const { numbers, draft } = validForm;
    if (!numbers || !draft) return;
    if (needsPriceMonth(validForm, numbers)) setPrompt('priceMonth');
    else session.saveDraft(draft);
  }

  const closePrompt = (): void => setPrompt(null);
  const askToEnd = (): void => setPrompt('end');
  const askToDelete = (): void => setPrompt('delete');

  const header = (
    <StackHeader
      title={isNew ? t('editor.newTitle') : storedTitle}
      dismissal="close"
      accessory={
        isStored && (
          <IconButton
            icon="trash-outline"
            label={t('editor.deletion.action')}
            onPress={askToDelete}
          />
        )
      }
    />
  );
  const footer = (
    <>
      <ImpactPreview />
      <Button label={t('editor.save')} onPress={submitForm} />
    </>
  );

  return (
    <EditorContext value={form}>
      <EditorLayout header={header} footer={form.isReadOnly ? null : footer}>
        <EditorNotice isDeleted={!isNew && !isStored} />
        <EditorFields />
        {canEnd && <EndNowRow onPress={askToEnd} />}
      </EditorLayout>
      <PriceMonthSheet
        isVisible={prompt === 'priceMonth'}
        onClose={closePrompt}
        onSave={session.saveDraft}
      />
      {canEnd && (
        <EndNowPrompt
          isVisible={prompt === 'end'}
          onClose={closePrompt}
          onEnd={(ending) => session.endOriginal(ending, isDirty)}
        />
      )}
      {!isNew && (
        <DeleteDialog
          isVisible={prompt === 'delete'}
          onClose={closePrompt}
          onDelete={session.deleteOriginal}
          onEndInstead={canEnd ? askToEnd : undefined}
        />
      )}
      <DiscardGuard isActive={isDirty && !session.isClosing} />
    </EditorContext>
  );
}
