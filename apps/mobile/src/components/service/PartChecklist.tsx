import { partLabel } from '@bikeskilog/core/format';
import type { GearWear, PartWear } from '@bikeskilog/core/wear';
import { useFormat } from '../../hooks/useAccount';
import { CheckRow, Field, Group } from '../common';
import { StatusChip } from '../gear/StatusChip';
import { findEffectiveFittingDay, formatUsage, formatWearChange } from '../gear/wearText';

interface PartChecklistProps {
  parts: PartWear[];
  /** The wear once the service is saved. */
  preview: GearWear;
  value: string[];
  onChange(partIds: string[]): void;
  error?: string;
}

export function PartChecklist({ parts, preview, value, onChange, error }: PartChecklistProps) {
  const format = useFormat();

  function describeResult(before: PartWear, after: PartWear): string {
    const fittingDay = findEffectiveFittingDay(after);
    const change = formatWearChange(before, after);
    return fittingDay ? `${change} · counts from ${format.day(fittingDay, 'short')}` : change;
  }

  return (
    <>
      {/* The error precedes the list, which can be taller than the screen. */}
      <Field label={`Parts serviced on ${preview.gear.name}`} error={error} />
      <Group>
        {parts.map((before) => {
          const { id } = before.part;
          const after = preview.parts.find(({ part }) => part.id === id) ?? before;
          const isSelected = value.includes(id);
          return (
            <CheckRow
              key={id}
              title={partLabel(before.part)}
              detail={isSelected || after.ticks !== before.ticks ? describeResult(before, after) : formatUsage(before)}
              trailing={<StatusChip wear={after} />}
              value={isSelected}
              onChange={(isChecked) => onChange(isChecked ? [...value, id] : value.filter((partId) => partId !== id))}
            />
          );
        })}
      </Group>
    </>
  );
}
