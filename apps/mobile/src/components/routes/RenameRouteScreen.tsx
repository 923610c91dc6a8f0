import { useLocalSearchParams } from 'expo-router';
import { useAccount, useRecord } from '../../hooks/useAccount';
import { goBack } from '../../lib/navigation';
import { renameRoute } from '../../store/writes/routes';
import { MissingScreen } from '../common';
import { NameForm } from '../common/NameForm';

export function RenameRouteScreen() {
  const account = useAccount();
  const route = useRecord('routes', useLocalSearchParams<{ id: string }>().id);
  if (!route) return <MissingScreen what="route" />;
  return (
    <NameForm
      title="Rename route"
      label="Route name"
      defaultName={route.name}
      onSave={(name) => renameRoute(account, route, name)}
      onSaved={() => goBack(`/route/${route.id}`)}
    />
  );
}
