import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { countOf } from '@bikeskilog/core/format';
import { addPeriods, getPeriod, summarizePeriod, type PeriodKind } from '@bikeskilog/core/stats';
import { useAppSelector } from '../../hooks/useAccount';
import { useRefresh } from '../../hooks/useRefresh';
import { selectStatsIndex, selectUnconfirmedSnowDays } from '../../store/statsSelectors';
import { Button, EmptyState, Notice, Screen, Segmented } from '../common';
import { WhenLoaded } from '../sync/WhenLoaded';
import { PeriodPager } from './PeriodPager';
import { PeriodSummary } from './PeriodSummary';
import { useToday } from './useToday';

const PERIOD_LABELS: Record<PeriodKind, string> = { week: 'Week', month: 'Month', year: 'Year' };

function UnconfirmedNotice() {
  const snowDays = useAppSelector(selectUnconfirmedSnowDays);
  const areAllInReview = snowDays.every(({ inReview }) => inReview);
  if (snowDays.length === 0) return null;
  const isSingle = snowDays.length === 1;
  return (
    <Notice
      icon="snowflake"
      tone="snow"
      title={`${countOf(snowDays.length, 'snow day')} waiting to be confirmed`}
      detail={`${isSingle ? 'It counts' : 'They count'} once you pick gear and snow.`}
      onPress={() => router.push(areAllInReview ? '/review' : '/snow-days')}
    />
  );
}

export function StatsScreen() {
  const index = useAppSelector(selectStatsIndex);
  const refresh = useRefresh();
  const today = useToday();
  const [kind, setKind] = useState<PeriodKind>('week');
  /** A day in the period shown. Null follows the current date. */
  const [selectedDay, setSelectedDay] = useState<string | null>(null);

  const day = selectedDay ?? today;
  const period = useMemo(() => getPeriod(kind, day), [kind, day]);
  const stats = useMemo(() => summarizePeriod(index, period), [index, period]);
  const { firstDay, lastDay } = index.dayRange ?? { firstDay: today, lastDay: today };
  const isCurrent = period.firstDay <= today && today <= period.lastDay;

  function changePage(periodCount: number) {
    const nextDay = addPeriods(kind, day, periodCount);
    const next = getPeriod(kind, nextDay);
    setSelectedDay(next.firstDay <= today && today <= next.lastDay ? null : nextDay);
  }

  return (
    <Screen
      title="Stats"
      tab
      refresh={refresh}
      action={
        <Button
          label="Trail times"
          icon="trophy-outline"
          kind="secondary"
          size="thumb"
          onPress={() => router.push('/trail')}
        />
      }
    >
      <Segmented<PeriodKind> tabs label="Period" options={PERIOD_LABELS} value={kind} onChange={setKind} />
      <PeriodPager
        kind={kind}
        title={period.title}
        isCurrent={isCurrent}
        hasPrevious={firstDay < period.firstDay || today < period.firstDay}
        hasNext={lastDay > period.lastDay || today > period.lastDay}
        onPage={changePage}
        onReset={() => setSelectedDay(null)}
      />
      <UnconfirmedNotice />
      {stats.ride.activityCount + stats.snow.activityCount > 0 ? (
        <PeriodSummary stats={stats} />
      ) : (
        <WhenLoaded>
          <EmptyState
            icon="chart-bar"
            title={isCurrent ? `Nothing yet this ${kind}` : `Nothing in this ${kind}`}
            message="Your rides and snow days add up here."
          >
            {isCurrent && <Button label="Record an activity" onPress={() => router.navigate('/record')} />}
          </EmptyState>
        </WhenLoaded>
      )}
    </Screen>
  );
}
