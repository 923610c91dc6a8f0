import { router } from 'expo-router';
import { isCounted } from '@bikeskilog/core/activity';
import type { Activity } from '@bikeskilog/core/api';
import { partLabel } from '@bikeskilog/core/format';
import { buildLedgerLine, listEnabledParts, type GearWear, type PartWear } from '@bikeskilog/core/wear';
import { Group, Hint, Row, Section, Text } from '../common';
import { useGearWear } from './useWear';
import { formatAddedTicks, formatCalculation } from './wearText';

function explainNoWear(activity: Activity, gearWear: GearWear | undefined): string {
  if (activity.duplicateOf) return 'None yet: this may be a duplicate, and it counts once you keep it.';
  if (activity.notMyGear) return 'None: this was not your gear.';
  if (!activity.confirmed) return 'None yet: a snow day counts once you confirm its gear and snow.';
  if (!activity.gearId) return 'None yet: wear counts once you pick the gear.';
  return gearWear ? 'None: every part of this gear is switched off.' : 'None: its gear was removed.';
}

function explainExclusion({ part, lastServiceAt }: PartWear, { startAt }: Activity): string | undefined {
  if (lastServiceAt && startAt < lastServiceAt) return 'Before its last service';
  return part.fittedAt && startAt < part.fittedAt ? 'Before this part began counting' : undefined;
}

function PartContribution({ wear, activity }: { wear: PartWear; activity: Activity }) {
  const { part } = wear;
  const line = buildLedgerLine(part, activity);
  const exclusion = explainExclusion(wear, activity);
  return (
    <Row
      testID="activity-wear-row"
      title={partLabel(part)}
      detail={exclusion ?? formatCalculation(part, line)}
      trailing={
        exclusion ? (
          <Text kind="detail">Not counted</Text>
        ) : (
          <Text kind="smallFigure">{formatAddedTicks(line.ticks)}</Text>
        )
      }
      onPress={() => router.push(`/part/${part.id}`)}
    />
  );
}

/** What a stored activity added to each part, or why it added nothing. */
export function ActivityWear({ activity }: { activity: Activity }) {
  const gearWear = useGearWear(activity.gearId);
  const parts = gearWear && isCounted(activity) ? listEnabledParts(gearWear) : [];
  return (
    <Section title="Wear added">
      {parts.length === 0 ? (
        <Hint>{explainNoWear(activity, gearWear)}</Hint>
      ) : (
        <Group>
          {parts.map((wear) => (
            <PartContribution key={wear.part.id} wear={wear} activity={activity} />
          ))}
        </Group>
      )}
    </Section>
  );
}
