import { useState, type ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import type { SelectorProps } from '../../components/options';
import { ChoiceSheet } from '../../components/overlays/ChoiceSheet';
import { LinkRow } from '../../components/rows/LinkRow';

/** A row that shows the current option and opens the others. */
export function ChoiceRow<Value extends string | number>({
  icon,
  ...choice
}: SelectorProps<Value> & { icon: IconName }): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = choice.options.find((option) => option.value === choice.value);
  return (
    <>
      <LinkRow
        icon={icon}
        title={choice.label}
        subtitle={selectedOption?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <ChoiceSheet {...choice} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
