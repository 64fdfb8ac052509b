import { execFileSync } from 'node:child_process';

export default function buildServer() {
  execFileSync('npm', ['run', 'build:server']);
}
