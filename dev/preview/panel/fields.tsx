import { updateSettings, useSettings } from '../phoneState';
import type { PreviewSettings } from '../settings';

type SettingOfType<Value> = {
  [Key in keyof PreviewSettings]: PreviewSettings[Key] extends Value ? Key : never;
}[keyof PreviewSettings];

interface SelectProps<Value> {
  label: string;
  /** Labels by value. */
  options: Record<Value & string, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SelectField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>) {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(options).map(([option, optionLabel]) => (
          <option key={option} value={option}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function SettingSelect<Key extends SettingOfType<string>>({
  setting,
  ...props
}: { setting: Key } & Pick<SelectProps<PreviewSettings[Key]>, 'label' | 'options'>) {
  const value = useSettings()[setting];
  return (
    <SelectField
      {...props}
      value={value}
      onChange={(next) => updateSettings({ [setting]: next })}
    />
  );
}

export function SettingCheckbox({
  label,
  setting,
}: {
  label: string;
  setting: SettingOfType<boolean>;
}) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={useSettings()[setting]}
        onChange={(event) => updateSettings({ [setting]: event.target.checked })}
      />
    </label>
  );
}

interface SliderProps {
  label: string;
  setting: SettingOfType<number>;
  max: number;
  unit: string;
}

export function SettingSlider({ label, setting, max, unit }: SliderProps) {
  const value = useSettings()[setting];
  return (
    <label>
      {`${label}: ${value}${unit}`}
      <input
        type="range"
        max={max}
        value={value}
        onChange={(event) => updateSettings({ [setting]: event.target.valueAsNumber })}
      />
    </label>
  );
}
