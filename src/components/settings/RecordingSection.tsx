import { useSettings } from '@/hooks/useSettings';

import { ListRow } from '../common/ListRow';
import { ChoiceRow } from './ChoiceRow';
import { SettingsSection } from './SettingsSection';

const THRESHOLD_OPTIONS = [10, 15, 20, 25, 30].map((value) => ({ value, label: `${value} %` }));

export function RecordingSection() {
  const { settings, updateSettings } = useSettings();
  return (
    <SettingsSection title="While recording">
      <ChoiceRow
        title="Battery warning"
        icon="battery-half-outline"
        options={THRESHOLD_OPTIONS}
        selectedValue={settings.batteryWarnPct}
        onSelect={(batteryWarnPct) => updateSettings({ batteryWarnPct })}
      />
      <ListRow
        title="Keep screen on"
        description="Uses more battery."
        icon="sunny-outline"
        isOn={settings.keepScreenOn}
        onPress={() => updateSettings({ keepScreenOn: !settings.keepScreenOn })}
      />
    </SettingsSection>
  );
}
