import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, mapColors, space } from '../../constants/theme';

/** The welcome picture: a lift up to the snow, and a trail back down. */
export function Ridge() {
  return (
    <View aria-hidden style={styles.picture}>
      <Svg
        viewBox="0 0 390 400"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
      >
        <Path d="M0 230 62 160l44 44 30-24 120 110 78-132 56 60v182H0Z" fill={colors.card} />
        <Path d="M0 330 118 196l34 26 80-118 158 196v100H0Z" fill={mapColors.forest} />
        <Path d="m232 104 46 57-25-8-15 20-16-19-30 9Z" fill={colors.snow} />
        <Path
          d="M70 252q70 22 130-6t130-18M30 298q110 26 180-4t160-16M0 346q130 18 220-6t170-12"
          fill="none"
          stroke={mapColors.indexContour}
        />
        <Path d="M84 330 222 182" stroke={colors.uplift} strokeWidth={3} strokeDasharray="1 9" strokeLinecap="round" />
        <Path
          d="M226 182c40 6 52 22 20 32s-44 22 2 28 58 22 6 32-72 20-34 32 30 26-14 30"
          fill="none"
          stroke={colors.track}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Circle cx={204} cy={336} r={15} fill={colors.text} opacity={0.2} />
        <Circle cx={204} cy={336} r={7} fill={colors.text} stroke={colors.canvas} strokeWidth={2} />
        <Path d="M0 372q100-14 200 4t190-12v40H0Z" fill={colors.canvas} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { flexGrow: 1, minHeight: 200, marginHorizontal: -space.lg } });
