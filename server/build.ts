import { build } from 'esbuild';
import packageJson from './package.json';

// Workspace packages are TypeScript source, so they are bundled.
const external = Object.keys(packageJson.dependencies).filter(
  (name) => !name.startsWith('@book-lovers/'),
);

await build({
  entryPoints: ['src/main.ts', 'src/worker.ts', 'src/admin.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: [...external, 'papaparse'],
});
