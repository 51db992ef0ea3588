import { useState } from 'react';

import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import type { OptionListProps } from '../common/OptionList';
import { OptionSheet } from '../common/OptionSheet';

interface ChoiceRowProps<Value> extends OptionListProps<Value> {
  title: string;
  icon: IconName;
}

/** A row that shows the current choice and opens the others in a sheet. */
export function ChoiceRow<Value>({ title, icon, ...choice }: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = choice.options.find(({ value }) => value === choice.selectedValue);
  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)} {...choice} />
    </>
  );
}
