import type { BuildOptions } from 'esbuild';

export const BUILD_OPTIONS: BuildOptions = {
  absWorkingDir: import.meta.dirname,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  packages: 'external',
  // The workspace packages are TypeScript source, so they are bundled by path.
  alias: {
    '@book-lovers/catalogue': '../catalogue/src',
    '@book-lovers/core': '../core/src',
  },
};
