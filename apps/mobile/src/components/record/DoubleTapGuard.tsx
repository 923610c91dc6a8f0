import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';

const DOUBLE_TAP_MS = 500;

/** Absorbs touches just after mounting, so that a double tap on Start or Stop cannot hit the button that replaces it. */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.controls}>
      {children}
      {isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm },
});
