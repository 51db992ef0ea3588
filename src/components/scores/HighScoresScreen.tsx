import { useState } from 'react';

import type { ListScoresApiArg, Sport } from '@/api/generated';
import { useAppSelector } from '@/hooks/useAppStore';
import { useUserId } from '@/hooks/useUserId';

import { GuestPrompt } from '../common/GuestPrompt';
import { Screen } from '../common/Screen';
import { ScoreFilters } from './ScoreFilters';
import { ScoreList } from './ScoreList';

export function HighScoresScreen() {
  const isSignedIn = useUserId() !== null;
  const sport = useAppSelector((state) => state.services.preferences.sport);

  return (
    <Screen title="High Scores" navigation="menu">
      {isSignedIn ? (
        // The drawer keeps this screen mounted; a new sport resets the filters.
        <FilteredScores key={sport} sport={sport} />
      ) : (
        <GuestPrompt
          icon="trophy-outline"
          title="Sign in to compete"
          message="Upload your sessions and see how they rank against other riders."
        />
      )}
    </Screen>
  );
}

function FilteredScores({ sport }: { sport: Sport }) {
  const [filters, setFilters] = useState<ListScoresApiArg>({ sport, discipline: 'max_speed' });
  return (
    <>
      <ScoreFilters
        filters={filters}
        onChange={(changes) => setFilters({ ...filters, ...changes })}
      />
      <ScoreList filters={filters} />
    </>
  );
}
