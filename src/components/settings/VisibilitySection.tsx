import { useRouter } from 'expo-router';

import type { LiveVisibility } from '@/api/generated';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';

import { ListRow } from '../common/ListRow';
import type { Option } from '../common/OptionList';
import { LastKnownPositionRow } from '../track/LastKnownPositionRow';
import { ChoiceRow } from './ChoiceRow';
import { SettingsSection } from './SettingsSection';

export const VISIBILITY_OPTIONS: Option<LiveVisibility>[] = [
  { value: 'everyone', label: 'Everyone', description: 'Any rider with a Gustline account' },
  { value: 'friends', label: 'Friends', description: 'Riders you follow who follow you back' },
];

export function VisibilitySection() {
  const router = useRouter();
  const { device, runDetached } = useServices();
  const { settings, updateSettings } = useSettings();
  const { publicFollow, followUrl } = settings;

  return (
    <SettingsSection title="Live">
      <ChoiceRow
        title="Who sees me live"
        icon="eye-outline"
        options={VISIBILITY_OPTIONS}
        selectedValue={settings.liveVisibility}
        onSelect={(liveVisibility) => updateSettings({ liveVisibility })}
      />
      <ListRow
        title="Public follow link"
        description="Anyone with the link sees you live on the web. Switching it off ends that link for good."
        icon="link-outline"
        isOn={publicFollow}
        onPress={() => updateSettings({ publicFollow: !publicFollow })}
      />
      {publicFollow && (
        <ListRow
          title="Share follow link"
          description={followUrl ? undefined : 'Ready once you are online.'}
          icon="share-outline"
          color="accent"
          isDisabled={!followUrl}
          onPress={() => runDetached(device.sharing.shareText(`Follow me live: ${followUrl}`))}
        />
      )}
      <LastKnownPositionRow />
      <ListRow
        title="Blocked riders"
        icon="ban-outline"
        onPress={() => router.push('/settings/blocked')}
      />
    </SettingsSection>
  );
}
