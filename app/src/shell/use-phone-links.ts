import type { LinkingOptions } from '@react-navigation/native';
import {
  addEventListener,
  clearInitialURL,
  createURL,
  getLinkingURL,
} from 'expo-linking';
import { useContext, useMemo } from 'react';
import { ServerUrlContext } from '../ui/server-url-context';
import type { StackParams } from './routes';

// Each sign-in and sign-out mounts a navigator. expo-linking keeps the latest
// link, so both functions clear it, or the next navigator would open it again.

function consumeLaunchUrl(): string | null {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

function subscribeToUrls(listener: (url: string) => void): () => void {
  const subscription = addEventListener('url', ({ url }) => {
    clearInitialURL();
    listener(url);
  });
  return () => subscription.remove();
}

/** Ignored on the web, where React Navigation reads the address bar. */
export function usePhoneLinks(): LinkingOptions<StackParams> {
  const serverUrl = useContext(ServerUrlContext);
  return useMemo(
    () => ({
      prefixes: [createURL('/'), serverUrl],
      getInitialURL: consumeLaunchUrl,
      subscribe: subscribeToUrls,
    }),
    [serverUrl],
  );
}
