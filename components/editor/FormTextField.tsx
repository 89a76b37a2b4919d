import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { TextField } from '@/components/ui/TextField';

import { useEditorForm } from './EditorContext';
import { useErrorTarget } from './useErrorTarget';

type Props = ComponentProps<typeof TextField> & { path: string };

/** A text field that shows the form's error at `path`. */
export function FormTextField({ path, ...fieldProps }: Props): ReactElement {
  const { isReadOnly, getError } = useEditorForm();
  const { viewRef, inputRef } = useErrorTarget(path);
  return (
    <View ref={viewRef}>
      <TextField ref={inputRef} readOnly={isReadOnly} error={getError(path)} {...fieldProps} />
    </View>
  );
}
