import { createContext, use } from 'react';

import type { CommitmentDraft } from '@/lib/planning/commitmentEdits';
import type { FormValues } from '@/lib/planning/commitmentForm';
import type { FormState } from '@/lib/planning/commitmentFormDraft';
import type { FormNumbers } from '@/lib/planning/commitmentFormSchema';

/** What every section of the editor reads and changes. */
export interface EditorForm extends FormState {
  isNew: boolean;
  isReadOnly: boolean;
  /** An installment is marked paid, so the type, start month and first number cannot change. */
  isScheduleLocked: boolean;
  /** `numbers` and `draft` are null while a numeric field is invalid. */
  numbers: FormNumbers | null;
  draft: CommitmentDraft | null;
  /** The first invalid field of a refused save, until the next edit. Each refusal is a new object. */
  rejectedField: { path: string } | null;
  getError: (path: string) => string | undefined;
  updateValues: (changes: Partial<FormValues>) => void;
}

export const EditorContext = createContext<EditorForm | null>(null);

export function useEditorForm(): EditorForm {
  const form = use(EditorContext);
  if (!form) throw new Error('useEditorForm was called outside EditorContext');
  return form;
}
