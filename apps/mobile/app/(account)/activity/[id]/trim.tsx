import { TrimScreen } from '../../../../src/components/activity/trim/TrimScreen';
import { useRouteActivity } from '../../../../src/components/activity/useRouteActivity';
import { MissingScreen } from '../../../../src/components/common';

export default function TrimRoute() {
  const activity = useRouteActivity();
  return activity ? <TrimScreen activity={activity} /> : <MissingScreen what="activity" />;
}
