import { StyleSheet, View } from 'react-native';
import { colors, radius, space, touch } from '../../../constants/theme';
import { Icon, IconButton, Tap, Text } from '../../common';
import { REPLAY_SPEEDS, type Replay } from './useReplay';

interface ReplayControlsProps {
  replay: Replay;
  /** The index at which a new replay starts. */
  startIndex: number;
  canFollow: boolean;
}

export function ReplayControls({ replay, startIndex, canFollow }: ReplayControlsProps) {
  const { cursor, isPlaying, isFollowing } = replay;

  function toggleFollowing() {
    if (cursor.get() === null) cursor.set(startIndex);
    replay.setFollowing(!isFollowing);
  }

  return (
    <View style={styles.controls}>
      <IconButton
        kind="primary"
        label={isPlaying ? 'Pause replay' : 'Play replay'}
        icon={isPlaying ? 'pause' : 'play'}
        onPress={isPlaying ? replay.pause : () => replay.play(startIndex)}
      />
      {canFollow && (
        <Tap
          role="switch"
          aria-label="Follow the marker"
          aria-checked={isFollowing}
          style={[styles.pill, isFollowing && styles.selected]}
          onPress={toggleFollowing}
        >
          <Icon name="navigation-variant" tone={isFollowing ? 'onAction' : 'text'} size={20} />
        </Tap>
      )}
      <View role="radiogroup" aria-label="Replay speed" style={styles.speeds}>
        {REPLAY_SPEEDS.map((speed) => (
          <Tap
            key={speed}
            role="radio"
            aria-checked={speed === replay.speed}
            style={[styles.pill, styles.speed, speed === replay.speed && styles.selected]}
            onPress={() => replay.setSpeed(speed)}
          >
            <Text kind="button" tone={speed === replay.speed ? 'onAction' : 'text'} maxFontSizeMultiplier={1.3}>
              {`${speed}×`}
            </Text>
          </Tap>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: space.sm },
  speeds: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: 6 },
  pill: {
    minWidth: touch.thumb,
    height: touch.thumb,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  speed: { flex: 1, maxWidth: 52 },
  selected: { backgroundColor: colors.action },
});
