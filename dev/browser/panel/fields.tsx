import type { ReactElement } from 'react';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function SelectField<Value extends string>(
  props: FieldProps<Value> & { options: readonly Value[] },
): ReactElement {
  return (
    <label>
      {props.label}
      <select value={props.value} onChange={(event) => props.onChange(event.target.value as Value)}>
        {[...new Set([...props.options, props.value])].map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function CheckboxField({ label, value, onChange }: FieldProps<boolean>): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}
