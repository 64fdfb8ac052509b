import { build } from 'esbuild';

await build({
  entryPoints: ['src/main.ts', 'src/worker.ts', 'src/admin.ts'],
  outdir: 'dist',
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
});
