import { useSettings } from '@/hooks/useSettings';

import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { OptionList } from '../../common/OptionList';
import { VISIBILITY_OPTIONS } from '../../settings/VisibilitySection';

/** Shown before a user goes live for the first time on this phone. */
export function LiveNoticeStep({ onAccept, onClose }: { onAccept(): void; onClose(): void }) {
  const { settings, updateSettings } = useSettings();
  const { liveVisibility, publicFollow } = settings;
  return (
    <>
      <AppText color="secondaryText">
        While Live is on, your name, position, track and speed are visible to:
      </AppText>
      <OptionList
        options={VISIBILITY_OPTIONS}
        selectedValue={liveVisibility}
        onSelect={(value) => updateSettings({ liveVisibility: value })}
      />
      <AppText variant="caption" color="secondaryText">
        {publicFollow ? 'Friends and anyone with your follow link' : 'Friends'} also see your
        battery and status, and keep your last position for 24 hours if you go silent.
      </AppText>
      <Button label="Go live" icon="radio-outline" onPress={onAccept} />
      <Button label="Not now" variant="plain" onPress={onClose} />
    </>
  );
}
