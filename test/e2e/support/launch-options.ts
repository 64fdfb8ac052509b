import { getChromiumLaunchOptions } from '../../../dev/chromium';

const V8_FLAGS = [
  // A journey ends before optimizing its hot code would pay off.
  '--no-maglev',
  '--no-turbofan',
  '--no-wasm-tier-up',
  '--no-wasm-dynamic-tiering',
  '--wasm-lazy-validation',
  // The next journey runs the same bytecode.
  '--no-flush-bytecode',
  // In megabytes. The defaults collect garbage several times during a start.
  '--initial-old-space-size=512',
  '--min-semi-space-size=16',
];

const DISABLED_FEATURES = [
  // It parses a script even when the process has it compiled.
  'ScriptStreaming',
  'SpareRendererForSitePerProcess',
];

/** Tunes Chromium for starting the same app hundreds of times. */
export function getJourneyLaunchOptions(extraArguments: string[]) {
  return getChromiumLaunchOptions(
    [
      // A context's pages then share one process, and so its compiled code.
      '--process-per-site',
      `--js-flags=${V8_FLAGS.join()}`,
      ...extraArguments,
    ],
    DISABLED_FEATURES,
  );
}
