import { FlashList } from '@shopify/flash-list';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useTheme } from '@/hooks/useTheme';
import type { LocalSession } from '@/lib/sessions/localSession';
import type { SessionMonth } from '@/lib/sessions/sessionMonths';

import { DeleteSessionSheet } from './DeleteSessionSheet';
import { MonthHeader, MonthSummaryCard } from './MonthTotals';
import { SessionRow } from './SessionRow';

const DATE_CHECK_INTERVAL_MS = 60_000;

type ListItem = SessionMonth | LocalSession;

const isMonth = (item: ListItem): item is SessionMonth => 'totals' in item;

interface SessionListProps {
  months: SessionMonth[];
  isRefreshing: boolean;
  onRefresh(): void;
  onEndReached(): void;
}

export function SessionList({ months, isRefreshing, onRefresh, onEndReached }: SessionListProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const todayMs = startOfDay(useCurrentTime(DATE_CHECK_INTERVAL_MS)).getTime();
  const [sessionToDelete, setSessionToDelete] = useState<LocalSession | null>(null);
  const items = useMemo(() => months.flatMap((month) => [month, ...month.sessions]), [months]);
  const currentMonth = months.find(({ startMs }) => isSameMonth(startMs, todayMs));

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={(item) => (isMonth(item) ? String(item.startMs) : item.id)}
        getItemType={(item) => (isMonth(item) ? 'month' : 'session')}
        renderItem={({ item }) =>
          isMonth(item) ? (
            <MonthHeader month={item} todayMs={todayMs} />
          ) : (
            <SessionRow session={item} todayMs={todayMs} onDelete={setSessionToDelete} />
          )
        }
        ListHeaderComponent={currentMonth && <MonthSummaryCard totals={currentMonth.totals} />}
        // By default a new session would be inserted above the viewport, out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onEndReached}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={colors.secondaryText}
          />
        }
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.sm }}
      />
      {sessionToDelete && (
        <DeleteSessionSheet session={sessionToDelete} onClose={() => setSessionToDelete(null)} />
      )}
    </>
  );
}
