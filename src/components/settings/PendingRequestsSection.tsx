import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { summarizePendingRequests } from '@/lib/requests/pendingSummary';

import { ListRow } from '../common/ListRow';
import { SettingsSection } from './SettingsSection';

/** What is saved on this phone and has not reached the server yet. */
export function PendingRequestsSection() {
  const { runDetached, synchronize } = useServices();
  const requests = useAppSelector((state) => state.services.pendingRequests);
  if (requests.length === 0) return null;
  return (
    <SettingsSection title="Waiting to be sent">
      <ListRow
        title="Send now"
        description={summarizePendingRequests(requests)}
        icon="cloud-upload-outline"
        color="warning"
        onPress={() => runDetached(synchronize())}
      />
    </SettingsSection>
  );
}
