import type { ReactElement } from 'react';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Field, fieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';

interface Props extends FieldProps {
  valueText: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** A field whose value is chosen in a sheet that `onPress` opens. */
export function PickerField({
  valueText,
  onPress,
  isDisabled,
  ...fieldProps
}: Props): ReactElement {
  return (
    <Field {...fieldProps}>
      <AppPressable
        aria-label={`${fieldProps.label}: ${valueText}`}
        onPress={onPress}
        disabled={isDisabled}
        style={[
          fieldStyles.box,
          fieldStyles.pickerRow,
          isDisabled && fieldStyles.disabled,
          Boolean(fieldProps.error) && fieldStyles.invalid,
        ]}
      >
        <AppText style={fieldStyles.pickerValue}>{valueText}</AppText>
        <Icon name={isDisabled ? 'lock-closed' : 'chevron-down'} size={16} />
      </AppPressable>
    </Field>
  );
}
