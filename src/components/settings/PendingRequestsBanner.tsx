import { useAppSelector } from '@/hooks/useAppStore';
import { summarizePendingRequests } from '@/lib/requests/pendingSummary';

import { Banner } from '../common/Banner';

/** Lists what the server has not received. `title` says what will happen to it. */
export function PendingRequestsBanner({ title }: { title: string }) {
  const pendingRequests = useAppSelector((state) => state.services.pendingRequests);
  if (pendingRequests.length === 0) return null;
  return <Banner title={title} message={summarizePendingRequests(pendingRequests)} />;
}
