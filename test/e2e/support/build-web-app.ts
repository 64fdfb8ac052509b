export { ensureWebBuild as default } from '../../../dev/web-build';
