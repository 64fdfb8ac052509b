import { readFileSync } from 'node:fs';
import { act, render, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { AppState, DeviceEventEmitter } from 'react-native';
import { createNativeDevices } from '../../../app/src/devices/native/native-devices';
import { App } from '../../../app/src/shell/app';
import { enterText, pressControl } from './interactions';
import { closeStore, deleteStore, keychain } from './phone-modules';
import { server } from './server-process';

const catalogueAsset = new File(Paths.document, 'bundled-catalogue.db');
catalogueAsset.create();
catalogueAsset.write(
  Uint8Array.from(
    readFileSync(`${__dirname}/../../../catalogue/dist/catalogue.db`),
  ),
);
Asset.fromModule = () => ({
  hash: 'catalogue',
  downloadAsync: async () => ({ localUri: catalogueAsset.uri }),
});

let runningApp = null;

function stopApp() {
  runningApp?.unmount();
  runningApp = null;
}

afterEach(() => {
  stopApp();
  deleteStore();
  keychain.clear();
  globalThis.fetch = globalThis.nodeFetch;
  AppState.currentState = 'active';
});

/** Ends any running app, and creates the phone's own devices as app/index.ts does. */
export function restartProcess() {
  stopApp();
  closeStore();
  return createNativeDevices();
}

export function launchApp(path = '', devices = restartProcess()) {
  getLinkingURL.mockReturnValue(`booklovers://${path}`);
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));
  runningApp = render(<App devices={devices} serverUrl={server.url} />);
  return devices;
}

export async function launchAsMember({ token, ...member }, path = '') {
  const devices = restartProcess();
  await devices.secrets.setSecret('session', JSON.stringify({ token, member }));
  return launchApp(path, devices);
}

export async function signIn(email) {
  const earlierMailCount = (await server.listMails(email)).length;
  await pressControl('button', 'Sign in');
  await enterText('E-mail address', email);
  await pressControl('button', 'Send me a code');
  const code = await waitFor(async () => {
    const mails = await server.listMails(email);
    return mails[earlierMailCount].text.match(/\d{8}/)[0];
  });
  await enterText('Sign-in code', code);
}

export async function signUp(displayName) {
  launchApp();
  await signIn(`${displayName.toLowerCase()}@books.example`);
  await enterText('Display name', displayName);
  await pressControl('checkbox', /^I am 16 or older/);
  await pressControl('button', 'Join');
}

/** Delivers a link to the running app. expo-linking also keeps it as the launch URL. */
export function receiveLink(url) {
  getLinkingURL.mockReturnValue(url);
  act(() => DeviceEventEmitter.emit('url', { url }));
}

export function setAppState(appState) {
  AppState.currentState = appState;
  act(() => DeviceEventEmitter.emit('appState:change', appState));
}

export function setAirplaneMode(isEnabled) {
  globalThis.fetch = isEnabled
    ? () => Promise.reject(new TypeError('Network request failed'))
    : globalThis.nodeFetch;
  act(() =>
    DeviceEventEmitter.emit('networkState', { isConnected: !isEnabled }),
  );
}

/** Sets what the document picker returns next. */
export function setPickedFile(name, text) {
  const file = new File(Paths.document, name);
  file.create({ overwrite: true });
  file.write(text);
  getDocumentAsync.mockResolvedValue({ assets: [{ name, uri: file.uri }] });
  return file;
}
