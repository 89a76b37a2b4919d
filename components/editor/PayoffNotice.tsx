import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { FieldMessage, fieldStyles } from '@/components/ui/Field';
import { tones } from '@/constants/colors';
import type { Month } from '@/lib/planning/month';
import { getOccurrenceRecord } from '@/lib/planning/occurrenceEdits';
import { useFormatter } from '@/lib/store/hooks';

import { useEditorForm } from './EditorContext';
import { useErrorTarget } from './useErrorTarget';

/** Shows an installment's early payoff, and undoes it. */
export function PayoffNotice({ payoffMonth }: { payoffMonth: Month }): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const { plan, original, isReadOnly, getError, updateValues } = useEditorForm();
  const { viewRef } = useErrorTarget('endMonth');
  // A payment keeps its amount, so the installments that it replaced would count twice.
  const isMarkedPaid = getOccurrenceRecord(plan, original.id, payoffMonth).status === 'paid';
  const undoAction = {
    label: t('editor.ending.undoPayoff'),
    onPress: () => updateValues({ endMonth: null }),
  };

  return (
    <View ref={viewRef} style={fieldStyles.field}>
      <Banner
        icon="checkmark-done"
        tone={tones.green}
        message={t('editor.ending.paidOff', { month: formatMonth(payoffMonth) })}
        action={isReadOnly || isMarkedPaid ? undefined : undoAction}
      />
      <FieldMessage error={getError('endMonth')} />
    </View>
  );
}
