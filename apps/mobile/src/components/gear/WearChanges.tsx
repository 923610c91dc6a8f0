import { countOf, partLabel } from '@bikeskilog/core/format';
import { listEnabledParts, type GearWear, type PartWear } from '@bikeskilog/core/wear';
import { Chip, Group, Hint, Row, Text } from '../common';
import { formatAddedTicks, formatWearChange } from './wearText';

interface PartChange {
  before: PartWear;
  after: PartWear;
  addedTicks: number;
}

function listPartChanges(current: GearWear, next: GearWear): PartChange[] {
  return listEnabledParts(next).flatMap((after) => {
    const before = current.parts.find(({ part }) => part.id === after.part.id);
    return before && after.ticks > before.ticks ? { before, after, addedTicks: after.ticks - before.ticks } : [];
  });
}

/** Parts that change status get a row each. The others share one row per amount gained. */
export function WearChanges({ current, next }: { current: GearWear; next: GearWear }) {
  const changes = listPartChanges(current, next);
  if (changes.length === 0) return <Hint>This adds no hours since each part’s last service.</Hint>;

  const statusChanges = changes.filter(({ before, after }) => before.status !== after.status);
  const otherChanges = changes.filter((change) => !statusChanges.includes(change));
  const amounts = [...new Set(otherChanges.map(({ addedTicks }) => addedTicks))];

  return (
    <Group testID="wear-preview">
      {statusChanges.map(({ before, after }) => (
        <Row
          key={after.part.id}
          title={partLabel(after.part)}
          detail={formatWearChange(before, after)}
          trailing={<Chip label={`Now ${after.status}`} tone={after.status} />}
        />
      ))}
      {amounts.map((amount) => {
        const labels = otherChanges
          .filter(({ addedTicks }) => addedTicks === amount)
          .map(({ after }) => partLabel(after.part));
        const isShared = labels.length > 1;
        return (
          <Row
            key={amount}
            title={isShared ? countOf(labels.length, statusChanges.length > 0 ? 'other part' : 'part') : labels[0]}
            detail={isShared ? labels.join(', ') : undefined}
            trailing={<Text kind="detail">{formatAddedTicks(amount) + (isShared ? ' each' : '')}</Text>}
          />
        );
      })}
    </Group>
  );
}
