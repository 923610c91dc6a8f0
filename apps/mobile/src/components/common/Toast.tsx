import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, radius, space, tint } from '../../constants/theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const SHOWN_MS = 5000;
const ICONS = { ok: 'check-circle-outline', soon: 'wrench-clock', due: 'alert-circle-outline' } as const;

type ToastTone = keyof typeof ICONS;
type ShowToast = (message: string, tone?: ToastTone) => void;

interface Toast {
  message: string;
  tone: ToastTone;
  onDismiss(): void;
}

const ShowToastContext = createContext<ShowToast | null>(null);
const VisibleToastsContext = createContext<Toast[]>([]);

/** Shows a line for a few seconds, over whichever screen comes next. */
export const useToast = (): ShowToast => use(ShowToastContext)!;

export function ToastProvider({ children }: PropsWithChildren) {
  const [toasts, setToasts] = useState<Toast[]>([]);

  const showToast = useCallback<ShowToast>((message, tone = 'ok') => {
    const toast: Toast = { message, tone, onDismiss: () => setToasts((all) => all.filter((other) => other !== toast)) };
    AccessibilityInfo.announceForAccessibility(message);
    setToasts((all) => [...all.filter((other) => other.message !== message).slice(-1), toast]);
    setTimeout(toast.onDismiss, SHOWN_MS);
  }, []);

  return (
    <ShowToastContext value={showToast}>
      <VisibleToastsContext value={toasts}>{children}</VisibleToastsContext>
    </ShowToastContext>
  );
}

/** Overlays the bottom of its parent. A tap dismisses a toast, and does not reach the control under it. */
export function ToastStack() {
  return (
    <View style={styles.stack}>
      {use(VisibleToastsContext).map(({ message, tone, onDismiss }) => (
        <Tap key={message} role="status" onPress={onDismiss} style={[styles.toast, { borderColor: tint(tone, 0.5) }]}>
          <Icon name={ICONS[tone]} tone={tone} />
          <Text kind="strong" style={styles.message}>
            {message}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.sm,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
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
