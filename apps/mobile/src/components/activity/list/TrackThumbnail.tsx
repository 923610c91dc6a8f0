import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Activity } from '@bikeskilog/core/api';
import { colors, radius } from '../../../constants/theme';
import { buildThumbnailPath } from '../../../lib/activity/thumbnailPath';
import { Icon } from '../../common';

const SIZE = 64;
const PADDING = 9;

export function TrackThumbnail({ activity }: { activity: Activity }) {
  const path = activity.thumbnail && buildThumbnailPath(activity.thumbnail, SIZE, PADDING);
  return (
    <View aria-hidden style={styles.tile}>
      {path ? (
        <Svg testID="activity-thumbnail" width={SIZE} height={SIZE}>
          <Path
            d={path}
            fill="none"
            stroke={activity.sport === 'ride' ? colors.track : colors.snow}
            strokeWidth={1.75}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon name={activity.setting === 'outdoor' ? 'timer-outline' : 'home-outline'} tone="secondary" size={26} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.raised,
  },
});
