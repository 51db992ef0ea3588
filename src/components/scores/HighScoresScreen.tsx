import { useState } from 'react';

import type { ListScoresApiArg } from '@/api/generated';
import { useAppSelector } from '@/hooks/useAppStore';
import { useUserId } from '@/hooks/useUserId';

import { GuestPrompt } from '../common/GuestPrompt';
import { Screen } from '../common/Screen';
import { ScoreFilters } from './ScoreFilters';
import { ScoreList } from './ScoreList';

export function HighScoresScreen() {
  const isSignedIn = useUserId() !== null;
  const sport = useAppSelector((state) => state.services.preferences.sport);
  const [filters, setFilters] = useState<ListScoresApiArg>({ sport, discipline: 'max_speed' });

  return (
    <Screen title="High Scores" navigation="menu">
      {isSignedIn ? (
        <>
          <ScoreFilters
            filters={filters}
            onChange={(changes) => setFilters({ ...filters, ...changes })}
          />
          <ScoreList filters={filters} />
        </>
      ) : (
        <GuestPrompt
          icon="trophy-outline"
          title="Sign in to compete"
          message="Upload your sessions and see how they rank for speed, altitude, climb, distance and ascent."
        />
      )}
    </Screen>
  );
}
