import { ensureWebBuild } from './web-build';

await ensureWebBuild();
