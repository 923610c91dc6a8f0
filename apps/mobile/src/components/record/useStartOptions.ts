import { useState } from 'react';
import { SPORT_OF_GEAR } from '@bikeskilog/core/api';
import { useAppSelector } from '../../hooks/useAccount';
import type { StartOptions } from '../../lib/recording/header';
import { selectLastUsedGear } from '../../lib/recording/lastUsedGear';
import { selectActiveGear } from '../../store/selectors';

/** The rider's choice for the next recording while its gear is active, otherwise the last-used gear. */
export function useStartOptions(hasRecording: boolean) {
  const activeGear = useAppSelector(selectActiveGear);
  const lastUsed = useAppSelector(selectLastUsedGear);
  const [choice, setChoice] = useState<StartOptions | null>(null);
  if (hasRecording && choice) setChoice(null);

  const preselection = { sport: SPORT_OF_GEAR[lastUsed?.type ?? 'bike'], gearId: lastUsed?.id ?? null };
  const isChoiceValid = choice && (choice.gearId === null || activeGear.some(({ id }) => id === choice.gearId));
  return [isChoiceValid ? choice : preselection, setChoice] as const;
}
