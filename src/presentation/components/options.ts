import type { IconName } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  description?: string;
}

/** The props of a control that selects one of several options. */
export interface SelectorProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}
