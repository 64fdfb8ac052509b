import { build } from 'esbuild';
import { BUILD_OPTIONS } from './build-options';

await build({
  ...BUILD_OPTIONS,
  entryPoints: ['src/main.ts', 'src/worker.ts', 'src/admin.ts'],
  outdir: 'dist',
});
