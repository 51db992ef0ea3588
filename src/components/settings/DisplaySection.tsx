import type { Theme, Units } from '@/api/generated';
import { useSettings } from '@/hooks/useSettings';

import { ListRow } from '../common/ListRow';
import type { Option } from '../common/OptionList';
import { ChoiceRow } from './ChoiceRow';
import { SettingsSection } from './SettingsSection';

const UNIT_OPTIONS: Option<Units>[] = [
  { value: 'metric', label: 'Metric', description: 'km, km/h, m and m/s' },
  { value: 'imperial', label: 'Imperial', description: 'mi, mph, ft and ft/min' },
];

const THEME_OPTIONS: Option<Theme>[] = [
  { value: 'system', label: 'System', description: 'Follows your phone' },
  { value: 'dark', label: 'Dark' },
  { value: 'daylight', label: 'Daylight', description: 'Easiest to read in full sun' },
];

export function DisplaySection() {
  const { settings, updateSettings } = useSettings();
  return (
    <SettingsSection title="Display">
      <ChoiceRow
        title="Units"
        icon="resize-outline"
        options={UNIT_OPTIONS}
        selectedValue={settings.units}
        onSelect={(units) => updateSettings({ units })}
      />
      <ListRow
        title="Speed in knots"
        icon="speedometer-outline"
        isOn={settings.speedInKnots}
        onPress={() => updateSettings({ speedInKnots: !settings.speedInKnots })}
      />
      <ChoiceRow
        title="Theme"
        icon="contrast-outline"
        options={THEME_OPTIONS}
        selectedValue={settings.theme}
        onSelect={(theme) => updateSettings({ theme })}
      />
    </SettingsSection>
  );
}
