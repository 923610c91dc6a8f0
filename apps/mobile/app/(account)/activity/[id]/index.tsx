import { ActivityScreen } from '../../../../src/components/activity/detail/ActivityScreen';
import { useRouteActivity } from '../../../../src/components/activity/useRouteActivity';
import { MissingScreen } from '../../../../src/components/common';

export default function ActivityRoute() {
  const activity = useRouteActivity();
  return activity ? <ActivityScreen activity={activity} /> : <MissingScreen what="activity" />;
}
