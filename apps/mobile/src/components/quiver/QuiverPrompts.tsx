import { router } from 'expo-router';
import { countOf, localDay } from '@bikeskilog/core/format';
import { useAppSelector, useFormat, useRecords } from '../../hooks/useAccount';
import { selectUnresolvedActivities } from '../../store/wearSelectors';
import { Notice } from '../common';

/** Everything that waits for the user's answer. */
export function QuiverPrompts() {
  const format = useFormat();
  const { inReview, unconfirmed, withoutGear } = useAppSelector(selectUnresolvedActivities);
  const estimates = useRecords('estimates').filter(({ state }) => state === 'pending');
  const isSingleSnowDay = unconfirmed.length === 1;

  return (
    <>
      {inReview.length > 0 && (
        <Notice
          icon="history"
          title={`Review ${countOf(inReview.length, 'imported activity', 'imported activities')}`}
          detail="Say which gear you used and when it was last serviced."
          onPress={() => router.push('/review')}
        />
      )}
      {unconfirmed.length > 0 && (
        <Notice
          icon="snowflake"
          tone="snow"
          title={
            isSingleSnowDay
              ? `Confirm your snow day on ${format.day(localDay(unconfirmed[0]), 'short')}`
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
