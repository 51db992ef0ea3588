import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsRecording } from '@/store/trackingSelectors';

import { ListRow } from '../common/ListRow';
import { ProfileNameRow } from './ProfileNameRow';
import { SettingsSection } from './SettingsSection';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection() {
  const router = useRouter();
  const isRecording = useAppSelector(selectIsRecording);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const whileRecording = isRecording
    ? { isDisabled: true, description: 'Stop your session first.' }
    : null;

  return (
    <>
      <SettingsSection title="Account">
        <ProfileNameRow />
        <ListRow
          title="Change password"
          icon="key-outline"
          onPress={() => router.push('/settings/password')}
        />
        <ListRow
          title="Sign out"
          icon="log-out-outline"
          onPress={() => setIsSigningOut(true)}
          {...whileRecording}
        />
        <ListRow
          title="Delete account"
          icon="trash-outline"
          color="danger"
          onPress={() => router.push('/settings/delete-account')}
          {...whileRecording}
        />
      </SettingsSection>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </>
  );
}
