import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space, tint } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const SHOWN_MS = 5000;
/** In points. Leaves room for the tab bar or a form's button, above the home bar or the keyboard. */
const BOTTOM_OFFSET = 84;
const ICONS = { ok: 'check-circle-outline', soon: 'wrench-clock', due: 'alert-circle-outline' } as const;

type ToastTone = keyof typeof ICONS;
type ShowToast = (message: string, tone?: ToastTone) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Shows a line for a few seconds, over whichever screen comes next. */
export const useToast = (): ShowToast => use(ToastContext)!;

export function ToastProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [toasts, setToasts] = useState<{ message: string; tone: ToastTone }[]>([]);

  const show = useCallback<ShowToast>((message, tone = 'ok') => {
    const toast = { message, tone };
    AccessibilityInfo.announceForAccessibility(message);
    setToasts((all) => [...all.filter((other) => other.message !== message).slice(-1), toast]);
    setTimeout(() => setToasts((all) => all.filter((other) => other !== toast)), SHOWN_MS);
  }, []);

  return (
    <ToastContext value={show}>
      {children}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={BOTTOM_OFFSET}
        style={[styles.stack, { bottom: insets.bottom + BOTTOM_OFFSET }]}
      >
        {toasts.map(({ message, tone }) => (
          <View key={message} role="status" style={[styles.toast, { borderColor: tint(tone, 0.5) }]}>
            <Icon name={ICONS[tone]} tone={tone} />
            <Text kind="strong" style={styles.message}>
              {message}
            </Text>
          </View>
        ))}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', left: space.lg, right: space.lg, gap: space.sm, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 14,
    backgroundColor: colors.raised,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: '0 6px 20px #00000099',
  },
  message: { flex: 1 },
});
