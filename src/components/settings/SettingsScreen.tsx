import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useUserId } from '@/hooks/useUserId';

import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { ExportSessionsRow } from '../share/ExportSessionsRow';
import { AccountSection } from './AccountSection';
import { AccountSummary } from './AccountSummary';
import { DisplaySection } from './DisplaySection';
import { PendingRequestsSection } from './PendingRequestsSection';
import { RecordingSection } from './RecordingSection';
import { SettingsSection } from './SettingsSection';
import { VisibilitySection } from './VisibilitySection';

export function SettingsScreen() {
  const router = useRouter();
  const isSignedIn = useUserId() !== null;
  return (
    <Screen title="Settings" navigation="menu">
      <ScrollContent>
        <Card style={styles.profile}>
          <AccountSummary />
          {!isSignedIn && (
            <Button label="Sign in to go live and upload" onPress={() => router.push('/sign-in')} />
          )}
        </Card>
        <DisplaySection />
        <RecordingSection />
        {isSignedIn && <VisibilitySection />}
        <SettingsSection title="Your data">
          <ExportSessionsRow />
          <ListRow
            title="Privacy"
            icon="shield-checkmark-outline"
            onPress={() => router.push('/settings/privacy')}
          />
        </SettingsSection>
        {isSignedIn && <AccountSection />}
        <PendingRequestsSection />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ profile: { gap: spacing.lg } });
