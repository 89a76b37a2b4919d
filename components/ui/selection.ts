import type { TonedIcon } from '@/constants/icons';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  tile?: TonedIcon;
}

/** The props of every control that picks one of several options. */
export interface SelectionProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
