import type { Unsubscribe } from './subscription';

export interface ObservableValue<T> {
  getValue: () => T;
  subscribe: (onChange: () => void) => Unsubscribe;
}
