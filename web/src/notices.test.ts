import { buildRider, FIX_TIME_MS } from '../../dev/testing/riderFixtures';

import { selectLiveBadge } from './notices';

describe('selectLiveBadge', () => {
  const liveState = { connection: 'connected', reply: { liveState: 'live' } };

  it('gives the age of a recent fix', () => {
    expect(selectLiveBadge(liveState, buildRider(), FIX_TIME_MS + 3000).label).toBe('Live · 3 s');
  });

  it('does not call a rider live from an old reply', () => {
    expect(selectLiveBadge(liveState, buildRider(), FIX_TIME_MS + 600_000).label).toBe('Updating…');
  });
});
