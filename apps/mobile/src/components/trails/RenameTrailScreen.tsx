import { useAccount, useRecord } from '../../hooks/useAccount';
import { goBack } from '../../lib/navigation';
import { renameTrail } from '../../store/writes/trails';
import { MissingScreen } from '../common';
import { NameForm } from '../common/NameForm';
import { TrailMap } from './TrailMap';

export function RenameTrailScreen({ trailId }: { trailId: string }) {
  const account = useAccount();
  const trail = useRecord('trails', trailId);
  if (!trail || trail.shared) return <MissingScreen what="trail" />;
  return (
    <NameForm
      title="Rename trail"
      label="Trail name"
      defaultName={trail.name}
      onSave={(name) => renameTrail(account, trail, name)}
      onSaved={() => goBack(`/trail/${trailId}`)}
    >
      <TrailMap polyline={trail.polyline} />
    </NameForm>
  );
}
