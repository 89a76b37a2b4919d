import { getIn, setIn, useFormik, type FormikErrors } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/components/ui/haptics';
import { createFormValues, mergeFormValues, type FormValues } from '@/lib/planning/commitmentForm';
import { buildDraft, type FormState } from '@/lib/planning/commitmentFormDraft';
import { listFormErrors, parseFormNumbers } from '@/lib/planning/commitmentFormSchema';
import { getCurrentPriceCents } from '@/lib/planning/commitmentPrice';
import { findHighestPaidInstallmentNo } from '@/lib/planning/installments';
import { useFormatter } from '@/lib/store/hooks';

import type { EditorForm } from './EditorContext';

interface Options extends Omit<FormState, 'values'> {
  isNew: boolean;
  /** Called by `submitForm` when every field is valid. */
  onSubmit: (form: EditorForm) => void;
}

interface CommitmentForm {
  form: EditorForm;
  isDirty: boolean;
  submitForm: () => void;
}

export function useCommitmentForm({ plan, original, isNew, onSubmit }: Options): CommitmentForm {
  const { t } = useTranslation();
  const { language, formatAmountInput } = useFormatter();
  const [rejectedField, setRejectedField] = useState<EditorForm['rejectedField']>(null);
  const highestPaidNo = findHighestPaidInstallmentNo(plan, original.id);
  const isScheduleLocked = original.type === 'installment' && highestPaidNo !== null;
  const constraints = { locale: language, highestPaidNo };
  const originalValues = createFormValues(
    original,
    isNew ? '' : formatAmountInput(getCurrentPriceCents(original, plan.currentMonth)),
  );

  function validateValues(editedValues: FormValues): FormikErrors<FormValues> {
    let errors = {};
    for (const { path, code } of listFormErrors(editedValues, constraints)) {
      const message = t(`editor.errors.${code}`, { highestPaidNo });
      errors = setIn(errors, path, message) as FormikErrors<FormValues>;
    }
    return errors;
  }

  const formik = useFormik<FormValues>({
    initialValues: originalValues,
    validate: validateValues,
    onSubmit: () => onSubmit(form),
  });
  const { values, submitCount } = formik;

  // A sync can replace the record while it is open. Fields that the user has not edited follow it.
  const followOriginal = useEffectEvent(() => {
    const mergedValues = mergeFormValues({
      initialValues: formik.initialValues,
      editedValues: values,
      latestValues: originalValues,
      isScheduleLocked,
    });
    formik.resetForm({ values: originalValues, submitCount });
    void formik.setValues(mergedValues, submitCount > 0);
  });
  useEffect(() => followOriginal(), [original, plan.currentMonth, isScheduleLocked]);

  const state = { plan, original, values };
  const numbers = parseFormNumbers(values, language);
  const form: EditorForm = {
    ...state,
    isNew,
    isReadOnly: plan.readOnlyCommitmentIds.has(original.id),
    isScheduleLocked,
    numbers,
    draft: numbers && buildDraft(state, numbers),
    rejectedField,
    getError: (path) =>
      submitCount > 0 ? (getIn(formik.errors, path) as string | undefined) : undefined,
    updateValues: (changes) => {
      setRejectedField(null);
      void formik.setValues((currentValues) => ({ ...currentValues, ...changes }), submitCount > 0);
    },
  };

  function submitForm(): void {
    const firstError = listFormErrors(values, constraints).at(0) ?? null;
    if (firstError) playHaptic('error');
    setRejectedField(firstError);
    void formik.submitForm();
  }

  return { form, isDirty: formik.dirty, submitForm };
}
