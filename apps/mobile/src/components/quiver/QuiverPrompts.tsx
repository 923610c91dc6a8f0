import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { countOf, formatDay, localDay } from '@bikeskilog/core/format';
import { useAccount, useAppSelector, useRecords } from '../../hooks/useAccount';
import { selectUnresolvedActivities } from '../../store/wearSelectors';
import { Notice } from '../common';
import { ReviewPrompt } from '../connections/ReviewPrompt';
import { selectPossibleDuplicates } from './possibleDuplicates';

/** "Sunday’s snow day" within the past week, and otherwise "your snow day on 3 Jan". */
function describeSnowDay(day: string, nowMs: number): string {
  const date = parseISO(day);
  if (differenceInCalendarDays(nowMs, date) < 7) return `${format(date, 'EEEE')}’s snow day`;
  return `your snow day on ${formatDay(day, 'short', nowMs)}`;
}

/** Everything that waits for the user's answer. */
export function QuiverPrompts() {
  const { clock } = useAccount();
  const { unconfirmed, withoutGear } = useAppSelector(selectUnresolvedActivities);
  const duplicates = useAppSelector(selectPossibleDuplicates);
  const estimates = useRecords('estimates').filter(({ state }) => state === 'pending');
  const isSingleSnowDay = unconfirmed.length === 1;

  return (
    <>
      <ReviewPrompt />
      {unconfirmed.length > 0 && (
        <Notice
          icon="snowflake"
          tone="snow"
          title={
            isSingleSnowDay
              ? `Confirm ${describeSnowDay(localDay(unconfirmed[0]), clock.now())}`
              : `Confirm ${countOf(unconfirmed.length, 'snow day')}`
          }
          detail={`${isSingleSnowDay ? 'It counts' : 'They count'} once you pick gear and snow.`}
          onPress={() => router.push('/snow-days')}
        />
      )}
      {withoutGear.length > 0 && (
        <Notice
          icon="bike"
          title={`${countOf(withoutGear.length, 'ride needs', 'rides need')} gear`}
          detail="Wear counts once you pick the bike."
          onPress={() => router.push('/assign-gear')}
        />
      )}
      {duplicates.length > 0 && (
        <Notice
          icon="content-duplicate"
          title={`Check ${countOf(duplicates.length, 'possible duplicate')}`}
          detail={`${duplicates.length === 1 ? 'It' : 'Each'} counts only if you keep it.`}
          onPress={() => router.push(`/activity/${duplicates[0].id}`)}
        />
      )}
      {estimates.length > 0 && (
        <Notice
          icon="storefront-outline"
          title={`${countOf(estimates.length, 'shop estimate')} to answer`}
          detail={`From ${[...new Set(estimates.map(({ shopName }) => shopName))].join(', ')}.`}
          onPress={() => router.push('/estimates')}
        />
      )}
    </>
  );
}
