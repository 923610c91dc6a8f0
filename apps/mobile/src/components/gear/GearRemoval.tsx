import { router } from 'expo-router';
import type { Gear } from '@bikeskilog/core/api';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { deleteGear, editGear } from '../../store/writes/gear';
import { Group, Icon, Row, Section, useDialog, useToast } from '../common';

/** Retires active gear, or restores retired gear. */
export function useToggleRetired(gear: Gear) {
  const account = useAccount();
  const showToast = useToast();
  return useAction(async () => {
    await editGear(account, gear, { retired: !gear.retired });
    showToast(gear.retired ? `${gear.name} is back in your quiver` : `${gear.name} is retired`);
  });
}

export function GearRemoval({ gear, onDeleting }: { gear: Gear; onDeleting(): void }) {
  const account = useAccount();
  const { confirm } = useDialog();
  const toggleRetired = useToggleRetired(gear);

  const remove = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Delete ${gear.name}?`,
      message:
        'Its parts and service history are deleted for good. Past activities stay, with their gear marked as removed.',
      action: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    onDeleting();
    // Navigating first keeps the gear's screens from rendering as "not found" while they close.
    router.dismissTo('/');
    await deleteGear(account, gear);
  });

  return (
    <Section title="No longer using it?">
      <Group>
        <Row
          title={gear.retired ? 'Restore gear' : 'Retire gear'}
          detail={
            gear.retired ? 'Brings it back to pickers and the due list' : 'Keeps its history, and it can come back'
          }
          leading={<Icon name={gear.retired ? 'restore' : 'archive-outline'} tone="secondary" />}
          trailing={null}
          onPress={toggleRetired.run}
        />
        <Row
          title="Delete gear"
          tone="due"
          leading={<Icon name="trash-can-outline" tone="due" />}
          trailing={null}
          onPress={remove.run}
        />
      </Group>
    </Section>
  );
}
