import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { routeInput, type Route } from '@bikeskilog/core/api';
import { useAccount, useRecord } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { goBack } from '../../lib/navigation';
import { renameRoute } from '../../store/writes/routes';
import { Button, MissingScreen, Screen, TextField } from '../common';

const resolver = zodResolver(routeInput.pick({ name: true }));

export function RenameRouteScreen() {
  const route = useRecord('routes', useLocalSearchParams<{ id: string }>().id);
  return route ? <RenameRouteForm route={route} /> : <MissingScreen what="route" />;
}

function RenameRouteForm({ route }: { route: Route }) {
  const account = useAccount();
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: { name: route.name } });
  const releaseGuard = useLeaveGuard(formState.isDirty);

  const saveName = useAction(() =>
    handleSubmit(async ({ name }) => {
      await renameRoute(account, route, name);
      releaseGuard();
      goBack(`/route/${route.id}`);
    })(),
  );

  return (
    <Screen title="Rename route" footer={<Button label="Save" busy={saveName.busy} onPress={saveName.run} />}>
      <TextField
        control={control}
        name="name"
        label="Name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={saveName.run}
      />
    </Screen>
  );
}
