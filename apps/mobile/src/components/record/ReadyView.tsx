import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { SPORT_OF_GEAR } from '@bikeskilog/core/api';
import { useAppSelector } from '../../hooks/useAccount';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useServices } from '../../hooks/useServices';
import { classifyFix } from '../../lib/recording/gpsQuality';
import type { StartOptions } from '../../lib/recording/header';
import { selectLastUsedGear } from '../../lib/recording/lastUsedGear';
import type { LocationFix } from '../../lib/services/recording';
import { selectActiveGear } from '../../store/selectors';
import { Button, Chip } from '../common';
import { GearButton } from './GearButton';
import { GPS_BADGES } from './labels';
import { LiveStats } from './LiveStats';
import { RecordLayout } from './RecordLayout';
import { useLocationAccess } from './useLocationAccess';
import { useStartRecording } from './useRecordingActions';
import { WarningNotice } from './WarningNotice';

/** The position while this screen is visible. It also warms the receiver up, so that the first recorded fix is good. */
function usePreviewFix(hasAccess: boolean): LocationFix | null {
  const { location } = useServices();
  const isFocused = useIsFocused();
  const isWatching = useIsAppActive() && isFocused && hasAccess;
  const [fix, setFix] = useState<LocationFix | null>(null);

  useEffect(() => {
    if (!isWatching) return;
    const unsubscribe = location.watchPosition(setFix);
    return () => {
      unsubscribe();
      setFix(null);
    };
  }, [location, isWatching]);

  return fix;
}

/** The rider's choice while its gear is still active, otherwise the last-used gear. */
function useStartOptions() {
  const activeGear = useAppSelector(selectActiveGear);
  const lastUsed = useAppSelector(selectLastUsedGear);
  const [chosen, setChosen] = useState<StartOptions | null>(null);
  const preselected = { sport: SPORT_OF_GEAR[lastUsed?.type ?? 'bike'], gearId: lastUsed?.id ?? null };
  const isChoiceValid =
    chosen !== null && (chosen.gearId === null || activeGear.some(({ id }) => id === chosen.gearId));
  return [isChoiceValid ? chosen : preselected, setChosen] as const;
}

/** The Record tab before Start. */
export function ReadyView() {
  const { access } = useLocationAccess();
  const hasAccess = access === 'always' || access === 'whileInUse';
  const fix = usePreviewFix(hasAccess);
  const [options, setOptions] = useStartOptions();
  const start = useStartRecording();

  return (
    <RecordLayout
      gearButton={<GearButton value={options} onChange={setOptions} />}
      statusChip={hasAccess && <Chip {...GPS_BADGES[fix ? classifyFix(fix) : 'searching']} />}
      controls={<Button label="Start" icon="play" size="glove" busy={start.busy} onPress={() => start.run(options)} />}
      track={null}
      position={fix}
    >
      <WarningNotice progress={null} />
      <LiveStats sport={options.sport} progress={null} />
    </RecordLayout>
  );
}
