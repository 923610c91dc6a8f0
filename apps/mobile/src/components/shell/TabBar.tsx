import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { Icon, Tap, Text, type IconName } from '../common';
import { RecordingStrip } from '../record/RecordingStrip';
import { SyncStrip } from '../sync/SyncStrip';

export const TABS: Record<string, { label: string; icon: IconName }> = {
  index: { label: 'Quiver', icon: 'bike' },
  activities: { label: 'Activities', icon: 'map-marker-path' },
  record: { label: 'Record', icon: 'record-circle-outline' },
  stats: { label: 'Stats', icon: 'chart-bar' },
  more: { label: 'More', icon: 'dots-horizontal' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const current = state.routes[state.index];

  function open(route: typeof current) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== current && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View>
      {current.name !== 'record' && <RecordingStrip />}
      {current.name !== 'record' && <SyncStrip />}
      <View role="tablist" aria-label="Main" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
        {state.routes.map((route) => {
          const { label, icon } = TABS[route.name];
          const tone = route === current ? 'action' : 'secondary';
          const central = route.name === 'record';
          return (
            <Tap
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={route === current}
              onPress={() => open(route)}
              style={styles.tab}
            >
              <View style={[styles.icon, central && styles.central]}>
                <Icon name={icon} tone={central ? 'onAction' : tone} size={24} />
              </View>
              <Text kind="label" tone={tone} maxFontSizeMultiplier={1.1} numberOfLines={1} style={styles.label}>
                {label}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.canvas, borderTopColor: colors.hairline, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: space.xs, paddingTop: space.sm, paddingBottom: space.xs },
  icon: { width: 52, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  central: { backgroundColor: colors.action },
  label: { fontSize: 10.5, letterSpacing: 0.7 },
});
