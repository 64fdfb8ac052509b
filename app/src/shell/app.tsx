import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Devices } from '../devices/devices';
import { DevicesContext } from '../devices/devices-context';
import { ConnectionProvider } from '../state/connection/connection-provider';
import { SessionProvider } from '../state/session/session-provider';
import { DoubleTapGuard } from '../ui/controls/double-tap-guard';
import { FONT_ASSETS } from '../ui/font-assets';
import { SheetExitLayer } from '../ui/overlays/sheet-exit';
import { ServerUrlContext } from '../ui/server-url-context';
import {
  createStylesHook,
  IsDarkModeContext,
  MAX_CONTENT_WIDTH,
} from '../ui/theme';
import { ErrorBoundary } from './error-boundary';
import { RootNavigator } from './root-navigator';

// NavigationRoot hides it, once the fonts and the session have loaded.
void preventAutoHideAsync();

const useStyles = createStylesHook((colors) => ({
  window: {
    flex: 1,
    alignItems: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
}));

interface AppProps {
  devices: Devices;
  serverUrl: string;
}

function ThemedApp({ devices, serverUrl }: AppProps): ReactNode {
  const styles = useStyles();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) {
    return null;
  }

  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar />
      <SafeAreaProvider style={styles.column}>
        <KeyboardProvider>
          <DevicesContext value={devices}>
            <ServerUrlContext value={serverUrl}>
              <ConnectionProvider serverUrl={serverUrl}>
                <ErrorBoundary>
                  <SessionProvider>
                    <RootNavigator />
                  </SessionProvider>
                </ErrorBoundary>
              </ConnectionProvider>
            </ServerUrlContext>
          </DevicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
      <SheetExitLayer />
      <DoubleTapGuard />
    </GestureHandlerRootView>
  );
}

export function App(props: AppProps): ReactNode {
  const isDarkMode = useColorScheme() === 'dark';
  return (
    <IsDarkModeContext value={isDarkMode}>
      <ThemedApp {...props} />
    </IsDarkModeContext>
  );
}
