import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Gear, Sport } from '@bikeskilog/core/api';
import { useAccount, useRecord } from '../../hooks/useAccount';

/** Returns a function that opens Add Gear for `sport`. `onAdded` is called once if the form is saved. */
export function useAddGear(onAdded: (gear: Gear) => void): (sport: Sport) => void {
  const { newId } = useAccount();
  const [gearId, setGearId] = useState<string>();
  const addedGear = useRecord('gear', gearId);
  const reportAddedGear = useEffectEvent(() => addedGear && onAdded(addedGear));

  useEffect(() => {
    reportAddedGear();
  }, [addedGear?.id]);

  return (sport) => {
    const id = newId();
    setGearId(id);
    router.push({ pathname: '/gear/new', params: { sport, id } });
  };
}
