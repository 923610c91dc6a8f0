import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, scrim, space } from '../../constants/theme';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  open: boolean;
  onClose(): void;
  /** Called after the sheet is dismissed, when another modal can be presented. */
  onDismiss?(): void;
}

/** A bottom sheet as tall as its content. Keep text fields out of it: they belong on a screen. */
export function Sheet({ title, open, onClose, onDismiss, children }: PropsWithChildren<SheetProps>) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} visible={open} onRequestClose={onClose} onDismiss={onDismiss}>
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={styles.column}>
          <BottomSheet
            enablePanDownToClose
            onClose={onClose}
            topInset={insets.top + space.xxl}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={Background}
            handleComponent={Handle}
          >
            <BottomSheetScrollView
              contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + space.lg }}
            >
              <View style={styles.titleRow}>
                <Text kind="headline" role="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton label="Close" icon="close" onPress={onClose} />
              </View>
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const Background = ({ style }: BottomSheetBackgroundProps) => <View style={[style, styles.background]} />;
const Handle = () => <View style={styles.handle} />;

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: scrim },
  column: { flex: 1, width: '100%', maxWidth: 440, pointerEvents: 'box-none' },
  background: {
    backgroundColor: colors.canvas,
    borderColor: colors.hairline,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  content: { gap: space.md, paddingHorizontal: space.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
