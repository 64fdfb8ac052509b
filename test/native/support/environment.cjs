const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** CanvasKit's shaders use `instanceof Array`, which is false across realms. */
function acceptSandboxArrays(canvasKit) {
  for (const [name, createShader] of Object.entries(canvasKit.Shader)) {
    canvasKit.Shader[name] = (...values) =>
      createShader(
        ...values.map((value) => (Array.isArray(value) ? [...value] : value)),
      );
  }
  return canvasKit;
}

/** Provides Skia's test backend, SQLite, and Node's fetch before Expo replaces it. */
module.exports = class Environment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // Node 20 omits it from sandboxes, and Skia's classes read it as they load.
    this.global.Symbol.dispose ??= Symbol.dispose;
    this.global.CanvasKit = acceptSandboxArrays(await loadCanvasKit());
    this.global.nodeFetch = globalThis.fetch;
    this.global.NodeWebSocket = require('ws');
    this.global.SqliteDatabase = require('node-sqlite3-wasm').Database;
  }
};
