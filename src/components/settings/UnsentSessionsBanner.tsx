import { useUserId } from '@/hooks/useUserId';
import { useCountUnsentSessionsQuery } from '@/store/sessionApi';
import { formatCount } from '@/utils/text';

import { Banner } from '../common/Banner';

/** Warns of the user's sessions that exist only on this phone. */
export function UnsentSessionsBanner() {
  const { data: sessionCount = 0 } = useCountUnsentSessionsQuery(useUserId());
  if (sessionCount === 0) return null;
  return (
    <Banner
      title={`${formatCount(sessionCount, 'session')} not uploaded yet`}
      message="only on this phone"
    />
  );
}
