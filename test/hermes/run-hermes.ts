import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { transformAsync } from '@babel/core';
import type { ImportRow } from '@book-lovers/core/imports/read-rows';
import { build } from 'esbuild';

const require = createRequire(import.meta.url);

const BINARY_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_PATH = require.resolve(
  `hermes-engine-cli/${BINARY_DIRECTORY}/hermes`,
);
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const TIMEOUT_MS = 50_000;
/** A phone's Hermes has this global. The command-line VM is older. */
const TEXT_ENCODER = `
  function TextEncoder() {}
  TextEncoder.prototype.encode = (text) =>
    Uint8Array.from(unescape(encodeURIComponent(text)), (char) => char.charCodeAt(0));
`;

interface HermesOutput {
  rows: ImportRow[];
  /** For each row, the index of the first row that is the same work. */
  firstRowIndexes: number[];
  readDurationMs: number;
}

/** Bundles the CSV reader and the book matcher into one script for Hermes. */
export async function buildHermesBundle(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(import.meta.dirname, 'hermes-entry.ts')],
    bundle: true,
    write: false,
    banner: { js: TEXT_ENCODER },
  });
  const lowered = await transformAsync(outputFiles[0]?.text ?? '', {
    filename: 'hermes-bundle.js',
    presets: [['babel-preset-expo', { enableBabelRuntime: false }]],
    babelrc: false,
    configFile: false,
    compact: true,
  });
  return lowered?.code ?? '';
}

/** Reads `csv` with `bundle` in the Hermes command-line VM. */
export async function readCsvInHermes(
  bundle: string,
  csv: string,
  today: string,
): Promise<HermesOutput> {
  // The VM has no file API, so the bytes are embedded in the script.
  const input = { byteString: Buffer.from(csv).toString('latin1'), today };
  const directory = await mkdtemp(join(tmpdir(), 'book-lovers-hermes-'));
  try {
    const scriptPath = join(directory, 'script.js');
    await writeFile(
      scriptPath,
      `var input = ${JSON.stringify(input)};\n${bundle}`,
    );
    const { stdout } = await promisify(execFile)(
      HERMES_PATH,
      ['-w', scriptPath],
      {
        maxBuffer: MAX_OUTPUT_BYTES,
        timeout: TIMEOUT_MS,
      },
    );
    return JSON.parse(stdout) as HermesOutput;
  } finally {
    await rm(directory, { recursive: true });
  }
}
