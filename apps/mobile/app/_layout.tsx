import { useFonts } from 'expo-font';
import { DarkTheme, SplashScreen, Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogProvider, ToastProvider } from '../src/components/common';
import { FailureScreen } from '../src/components/shell/FailureScreen';
import { FONT_ASSETS } from '../src/constants/fontAssets';
import { colors } from '../src/constants/theme';
import { useObservable } from '../src/hooks/useObservable';
import { useServices } from '../src/hooks/useServices';
import { useSession } from '../src/hooks/useSession';

void SplashScreen.preventAutoHideAsync();

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.canvas, card: colors.canvas } };

export default function RootLayout() {
  const session = useSession();
  const { status, account } = useObservable(session.state);
  const [fontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const ready = status !== 'loading' && (fontsLoaded || fontError !== null);

  useEffect(() => void session.restore(), [session]);
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  if (!ready) return null;
  if (status === 'unreadable') {
    const message = 'Nothing is lost. Unlock your phone, check that it has free space, and try again.';
    return (
      <FailureScreen title="Your log could not be opened" message={message} onRetry={() => void session.restore()} />
    );
  }
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={theme}>
        <StatusBar style="light" />
        <ToastProvider>
          <DialogProvider>
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Protected guard={account !== null}>
                <Stack.Screen name="(account)" />
              </Stack.Protected>
              <Stack.Protected guard={account === null}>
                <Stack.Screen name="(auth)/sign-in" />
              </Stack.Protected>
            </Stack>
          </DialogProvider>
        </ToastProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { crashes } = useServices();
  useEffect(() => crashes.report(error, 'screen'), [crashes, error]);
  return (
    <FailureScreen
      title="Something went wrong"
      message="Your rides and any recording are safe."
      onRetry={() => void retry()}
    />
  );
}
