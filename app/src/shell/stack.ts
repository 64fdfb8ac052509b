import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackParams } from './routes';

export const Stack = createNativeStackNavigator<StackParams>();

/** `Screen` draws the header. */
export const STACK_OPTIONS = { headerShown: false };

type RootStack = typeof Stack;

// Types `useNavigation()` in every feature.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStack {}
}
