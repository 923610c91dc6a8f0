import { StyleSheet } from 'react-native';
import type { LatLon } from '@bikeskilog/core/geo';
import { colors, radius } from '../../constants/theme';
import { isAwaitingSave } from '../../lib/recording/header';
import type { RecordingProgress } from '../../lib/recording/recording';
import { TrackMap } from '../map/TrackMap';

const NO_POINTS: readonly LatLon[] = [];

interface RecordingMapProps {
  progress: RecordingProgress | null;
  previewPosition: LatLon | null;
}

/** Follows the rider, and shows the whole track once the recording has ended. */
export function RecordingMap({ progress, previewPosition }: RecordingMapProps) {
  const points = progress?.track?.points ?? NO_POINTS;
  const hasEnded = progress !== null && isAwaitingSave(progress.header);
  return (
    <TrackMap
      key={hasEnded ? 'overview' : 'live'}
      label="Map of this recording"
      points={points}
      count={points.length}
      breaks={progress?.track?.pauses}
      live={hasEnded ? undefined : { position: points.at(-1) ?? previewPosition }}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 150, borderColor: colors.hairline, borderRadius: radius.card, borderWidth: 1 },
});
