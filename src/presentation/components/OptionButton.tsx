import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { Option, SelectorProps } from './options';

interface OptionButtonProps<Value> extends PropsWithChildren {
  option: Option<Value>;
  selector: SelectorProps<Value>;
  className: string;
}

export function OptionButton<Value>({
  option,
  selector,
  className,
  children,
}: OptionButtonProps<Value>): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={option.value === selector.value}
      aria-label={option.description ? `${option.label}. ${option.description}` : option.label}
      onPress={() => selector.onChange(option.value)}
      className={`min-h-11 min-w-11 active:opacity-70 ${className}`}
    >
      {children}
    </Pressable>
  );
}
