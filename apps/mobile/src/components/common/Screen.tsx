import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space, touch } from '../../constants/theme';
import { goBack } from '../../lib/navigation';
import { IconButton } from './Button';
import { Text } from './Text';
import { ToastStack } from './Toast';

interface ScreenProps {
  title: string;
  /** One of the five tabs: a large title, no way back, and the tab bar below. */
  tab?: boolean;
  /** Replaces the title bar. Null leaves it out. */
  header?: ReactNode;
  /** An `IconButton` at the end of the title bar. */
  action?: ReactNode;
  onBack?(): void;
  /** Buttons that stay above the keyboard and the home bar. */
  footer?: ReactNode;
  /** For content that scrolls and pads itself, such as a list. */
  bare?: boolean;
  refresh?: { refreshing: boolean; onRefresh(): void };
  scrollRef?: Ref<ScrollView>;
}

export function Screen(props: PropsWithChildren<ScreenProps>) {
  const { tab, header = <TitleBar {...props} />, footer, bare, refresh, scrollRef, children } = props;
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <View
      testID={focused ? 'screen' : undefined}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: tab ? 0 : insets.bottom }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <View style={styles.fill}>
          {bare ? (
            children
          ) : (
            <ScrollView
              ref={scrollRef}
              tabIndex={focused ? 0 : -1}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="interactive"
              refreshControl={refresh && <RefreshControl {...refresh} tintColor={colors.secondary} />}
            >
              {children}
            </ScrollView>
          )}
          {focused && <ToastStack />}
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

function TitleBar({ title, tab, action, onBack = goBack }: ScreenProps) {
  return (
    <View style={[styles.bar, tab && styles.tabBar]}>
      {!tab && <IconButton label="Back" icon="chevron-left" onPress={onBack} />}
      <Text
        role="heading"
        kind={tab ? 'title' : 'heading'}
        numberOfLines={1}
        style={[styles.fill, !tab && styles.centered]}
      >
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 60, padding: space.sm },
  tabBar: { paddingHorizontal: space.lg, paddingTop: space.lg },
  centered: { textAlign: 'center' },
  action: { minWidth: touch.thumb, minHeight: touch.thumb, flexDirection: 'row', justifyContent: 'flex-end' },
  content: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
