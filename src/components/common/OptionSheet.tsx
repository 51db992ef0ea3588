import { OptionList, type OptionListProps } from './OptionList';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  isVisible: boolean;
  title: string;
  onClose(): void;
}

/** A single choice; it closes on selection. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <OptionList
        options={options}
        selectedValue={selectedValue}
        onSelect={(value) => {
          sheetProps.onClose();
          onSelect(value);
        }}
      />
    </Sheet>
  );
}
