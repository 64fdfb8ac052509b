import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { DeviceEventEmitter } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

/** Of several matches, the last is the topmost: sheets render after their screen. */
export async function pressControl(role, name) {
  await userEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function listLayoutHandlers() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.onLayout,
  ).map((view) => view.props.onLayout);
}

export function sendLayoutEvents(handlers) {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 500 } };
  act(() => {
    for (const handler of handlers) {
      handler({ nativeEvent });
    }
  });
}

/** Jest runs no layout engine, and the wheel waits for its size. */
export async function layOutWheel() {
  await screen.findByRole('button', { name: 'Show as list' });
  sendLayoutEvents(listLayoutHandlers());
}

export async function scanBarcode(data) {
  const camera = await waitFor(() => screen.UNSAFE_getByType(CameraView));
  fireEvent(camera, 'barcodeScanned', { data });
}

export function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** `userEvent` holds a press, and a slow render can turn that into a tab's long press. */
export async function openTab(name) {
  const tab = await screen.findByLabelText(new RegExp(`^${name}(,|$)`));
  // Runs the effects of the latest render, which listen for the press.
  await act(async () => {});
  await act(async () => fireEvent.press(tab));
}

export async function signOut() {
  await openTab('Profile');
  await pressControl('button', 'Sign out');
  await screen.findByRole('heading', { name: 'Sign out?' });
  await pressControl('button', 'Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

/** Runs the pan gesture around `element` to its end. */
export function dragGesture(element, translation) {
  let detector = element;
  while (detector.type !== GestureDetector) {
    detector = detector.parent;
  }
  const events = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END].map(
    (state) => ({ state, ...translation }),
  );
  act(() => fireGestureHandler(detector.props.gesture, events));
}
