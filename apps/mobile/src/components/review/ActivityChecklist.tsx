import { useState } from 'react';
import type { Activity } from '@bikeskilog/core/api';
import { CONDITIONS_LABELS, formatHoursMinutes, formatNumber, localDay } from '@bikeskilog/core/format';
import { compareNewestFirst } from '@bikeskilog/core/wear';
import { useFormat, useRecord } from '../../hooks/useAccount';
import { CheckRow, Group, Row } from '../common';
import { usePagination } from '../gear/usePagination';

/** Every activity is selected until the user excludes it. */
export function useActivitySelection(activities: readonly Activity[]) {
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
  return {
    activities,
    selected: activities.filter(({ id }) => !excludedIds.has(id)),
    isSelected: ({ id }: Activity) => !excludedIds.has(id),
    setSelected(changed: readonly Activity[], isSelected: boolean) {
      const nextIds = new Set(excludedIds);
      for (const { id } of changed) {
        if (isSelected) nextIds.delete(id);
        else nextIds.add(id);
      }
      setExcludedIds(nextIds);
    },
  };
}
type ActivitySelection = ReturnType<typeof useActivitySelection>;

function ActivityCheckRow({ activity, selection }: { activity: Activity; selection: ActivitySelection }) {
  const format = useFormat();
  const gear = useRecord('gear', activity.gearId);
  const details = [
    `${formatHoursMinutes(activity.movingSec)} h`,
    activity.distanceM > 0 && format.distance(activity.distanceM).text,
    activity.notMyGear ? 'Not my gear' : gear?.name,
    activity.conditions && CONDITIONS_LABELS[activity.conditions],
  ];
  return (
    <CheckRow
      title={format.day(localDay(activity))}
      detail={details.filter(Boolean).join(' · ')}
      value={selection.isSelected(activity)}
      onChange={(isSelected) => selection.setSelected([activity], isSelected)}
    />
  );
}

export function ActivityChecklist({ selection }: { selection: ActivitySelection }) {
  const { activities, selected } = selection;
  const { visibleItems, hiddenItems, showMore } = usePagination([...activities].sort(compareNewestFirst));
  return (
    <Group>
      {activities.length > 1 && (
        <CheckRow
          title={`Select all ${formatNumber(activities.length)}`}
          value={selected.length === activities.length}
          onChange={(isSelected) => selection.setSelected(activities, isSelected)}
        />
      )}
      {visibleItems.map((activity) => (
        <ActivityCheckRow key={activity.id} activity={activity} selection={selection} />
      ))}
      {hiddenItems.length > 0 && (
        <Row
          title={`Show more of ${formatNumber(hiddenItems.length)} earlier`}
          tone="action"
          trailing={null}
          onPress={showMore}
        />
      )}
    </Group>
  );
}
