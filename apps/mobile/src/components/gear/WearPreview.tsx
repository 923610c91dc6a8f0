import { computeGearWear, type WearActivity } from '@bikeskilog/core/wear';
import { Hint, Section } from '../common';
import { useGearWear } from './useWear';
import { WearChanges } from './WearChanges';

interface AddedWearProps {
  title: string;
  gearId: string | null;
  /** As they will be stored. They replace any of the gear's activities with the same ids. */
  activities: readonly WearActivity[];
}

/** Previews the wear that `activities` will add to the gear. */
export function AddedWear({ title, gearId, activities }: AddedWearProps) {
  const gearWear = useGearWear(gearId);
  if (!gearWear || activities.length === 0) return null;

  const { gear, records } = gearWear;
  const addedIds = new Set(activities.map(({ id }) => id));
  const otherActivities = records.activities.filter(({ id }) => !addedIds.has(id));
  const lacksSnow = activities.every(
    ({ sport, conditions, confirmed }) => sport !== 'ride' && !(conditions && confirmed),
  );
  return (
    <Section title={title}>
      {lacksSnow ? (
        <Hint>Wax and edges count a day once its gear and snow are confirmed.</Hint>
      ) : (
        <WearChanges
          current={computeGearWear(gear, records.parts, otherActivities, records.services)}
          next={computeGearWear(gear, records.parts, [...otherActivities, ...activities], records.services)}
        />
      )}
    </Section>
  );
}

export function WearPreview({ gearId, activity }: { gearId: string | null; activity: WearActivity }) {
  const title = `What this ${activity.sport === 'ride' ? 'ride' : 'day'} adds`;
  return <AddedWear title={title} gearId={gearId} activities={[activity]} />;
}
