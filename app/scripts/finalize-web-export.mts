// Runs after `expo export`: adds offline support and precompressed copies.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const OUTPUT_DIRECTORY = 'dist';
const COMPRESSIBLE_FILE = /\.(db|html|js|json|ttf|wasm)$/;
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } };

async function addServiceWorker(): Promise<void> {
  const pagePath = `${OUTPUT_DIRECTORY}/index.html`;
  const page = await readFile(pagePath, 'utf8');
  const scriptTag = '<script src="/register-service-worker.js" defer></script>';
  await writeFile(pagePath, page.replace('</body>', `${scriptTag}</body>`));

  await generateSW({
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*'],
    // The default excludes node_modules, under which Expo exports fonts and wasm.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 100 * 1024 * 1024,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    swDest: `${OUTPUT_DIRECTORY}/service-worker.js`,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [
      /^\/(\.well-known|child-safety|covers|delete-account|health|privacy|terms|unsubscribe)\b/,
    ],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content));
  await writeFile(
    `${filePath}.br`,
    await promisify(brotliCompress)(content, BROTLI_OPTIONS),
  );
}

await addServiceWorker();
const entries = await readdir(OUTPUT_DIRECTORY, {
  recursive: true,
  withFileTypes: true,
});
await Promise.all(
  entries
    .filter((entry) => entry.isFile() && COMPRESSIBLE_FILE.test(entry.name))
    .map((entry) => compressFile(`${entry.parentPath}/${entry.name}`)),
);
