import type { ReactElement } from 'react';
import type { SelectorProps } from '../options';
import { RadioCards } from '../RadioCards';
import { Sheet, SheetBody } from './Sheet';

interface ChoiceSheetProps<Value> extends SelectorProps<Value> {
  isVisible: boolean;
  onClose(): void;
}

export function ChoiceSheet<Value extends string | number>({
  isVisible,
  onClose,
  onChange,
  ...selector
}: ChoiceSheetProps<Value>): ReactElement {
  function chooseValue(value: Value): void {
    onClose();
    onChange(value);
  }
  return (
    <Sheet isVisible={isVisible} title={selector.label} onClose={onClose}>
      <SheetBody>
        <RadioCards {...selector} onChange={chooseValue} />
      </SheetBody>
    </Sheet>
  );
}
