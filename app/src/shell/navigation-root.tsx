import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { useColors, useIsDarkMode } from '../ui/theme';
import { ToastProvider } from '../ui/overlays/toast';
import type { LinkRoutes } from './linking';
import { usePhoneLinks } from './use-phone-links';

const DOCUMENT_TITLE = { formatter: (): string => 'Book Lovers Social' };

function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    dark: useIsDarkMode(),
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.shelf,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.shelf,
    },
  };
}

interface NavigationRootProps {
  linking?: LinkRoutes;
  initialState?: InitialState;
  children: ReactNode;
}

export function NavigationRoot({
  linking,
  initialState,
  children,
}: NavigationRootProps): ReactNode {
  const theme = useNavigationTheme();
  const phoneLinks = usePhoneLinks();
  return (
    <NavigationContainer
      linking={linking && { ...phoneLinks, ...linking }}
      initialState={initialState}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={hideSplashScreen}
    >
      <ToastProvider>{children}</ToastProvider>
    </NavigationContainer>
  );
}
